import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useViewport } from "@/hooks/use-viewport";
import { plainStyles } from "@/styles/plain-styles";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/styles/tokens";
import { Icon } from "./icon";
import { Spinner } from "./spinner";
import { Tappable } from "./tappable";
import { Text } from "./text";

const LABEL_TONES = {
  primary: "onBrand",
  danger: "onBrand",
  outline: "ink",
  link: "brand",
  quiet: "soft",
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof LABEL_TONES;
  glyph?: LucideIcon;
  isBusy?: boolean;
  ignoresDoubleTap?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function Button({ label, kind = "outline", glyph, isBusy = false, ...rest }: ButtonProps) {
  const styles = useStyles();
  const tone = LABEL_TONES[kind];
  return (
    <Tappable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.button, styles[kind]]}
      {...rest}
    >
      {isBusy ? <Spinner tone={tone} /> : glyph && <Icon glyph={glyph} tone={tone} size={17} />}
      <Text weight="medium" tone={tone} align="center">
        {label}
      </Text>
    </Tappable>
  );
}

/** Two buttons of equal width, stacked when text is large. */
export function ButtonPair({ children: [first, second] }: { children: [ReactNode, ReactNode] }) {
  const styles = useStyles();
  const { hasLargeText } = useViewport();
  const cell = !hasLargeText && styles.half;
  return (
    <View style={[styles.pair, !hasLargeText && styles.sideBySide]}>
      <View style={cell}>{first}</View>
      <View style={cell}>{second}</View>
    </View>
  );
}

const useStyles = plainStyles((colors) => ({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
    paddingVertical: SPACE.xxs,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.control,
  },
  primary: { backgroundColor: colors.brand },
  danger: { backgroundColor: colors.danger, paddingHorizontal: 2 },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  link: { paddingHorizontal: SPACE.md },
  quiet: { paddingHorizontal: SPACE.md },
  pair: { gap: SPACE.sm },
  sideBySide: { flexDirection: "row" },
  half: { flex: 1 },
}));
