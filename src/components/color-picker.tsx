import Ban from "lucide-react-native/icons/ban";
import { useState, type ReactNode } from "react";
import { colorName, SWATCHES } from "@/domain/colors";
import { plainStyles } from "@/styles/plain-styles";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/styles/tokens";
import { ColorDot } from "./ui/color-dot";
import { Icon } from "./ui/icon";
import { RadioGroup } from "./ui/radio-group";
import { Section } from "./ui/section";
import { Tappable } from "./ui/tappable";

interface SwatchProps {
  label: string;
  isChosen: boolean;
  onPress: () => void;
  children: ReactNode;
}

function Swatch({ label, isChosen, ...rest }: SwatchProps) {
  const styles = useStyles();
  return (
    <Tappable
      role="radio"
      aria-label={label}
      aria-checked={isChosen}
      style={[styles.swatch, isChosen && styles.chosen]}
      {...rest}
    />
  );
}

interface Props {
  value: string | null;
  onChange: (color: string) => void;
  /** Offers "No color" as well. */
  onClear?: () => void;
}

export function ColorPicker({ value, onChange, onClear }: Props) {
  const styles = useStyles();
  // A restored color that is no preset stays on offer after another one is tried.
  const [colors] = useState(() => [
    ...new Set([...Object.values(SWATCHES), ...(value ? [value] : [])]),
  ]);
  return (
    <Section label="Color">
      <RadioGroup label="Color" style={styles.grid}>
        {onClear && (
          <Swatch label="No color" isChosen={value === null} onPress={onClear}>
            <Icon glyph={Ban} />
          </Swatch>
        )}
        {colors.map((color) => (
          <Swatch
            key={color}
            label={colorName(color)}
            isChosen={color === value}
            onPress={() => onChange(color)}
          >
            <ColorDot color={color} size={32} />
          </Swatch>
        ))}
      </RadioGroup>
    </Section>
  );
}

const useStyles = plainStyles((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.sm },
  swatch: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
  },
  chosen: { borderWidth: 2, borderColor: colors.brand },
}));
