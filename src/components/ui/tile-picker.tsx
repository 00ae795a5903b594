import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useViewport } from "@/hooks/use-viewport";
import { RADIUS, READING_WIDTH, SPACE, TOUCH_TARGET } from "@/styles/tokens";
import { useChoiceStyles } from "./choice-styles";
import { RadioGroup } from "./radio-group";
import { Section } from "./section";
import { Tappable } from "./tappable";
import { Text } from "./text";

const DIRECTIONS = { before: "row", above: "column", below: "column-reverse" } as const;

interface Props<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
  labelOf: (option: Value) => string;
  renderMark: (option: Value) => ReactNode;
  markPlace: keyof typeof DIRECTIONS;
  /** What the longest label needs at the normal text size. */
  minTileWidth: number;
}

/** The most tiles that fit a row and leave no row short. */
function tilesPerRow(count: number, fitting: number): number {
  let perRow = Math.max(1, Math.min(count, fitting));
  while (count % perRow !== 0) perRow--;
  return perRow;
}

/** One choice among a few, as an even grid of tiles. */
export function TilePicker<Value>(props: Props<Value>) {
  const choiceStyles = useChoiceStyles();
  const { label, options, value, onChange, labelOf, renderMark, markPlace, minTileWidth } = props;
  const { width, textScale } = useViewport();
  const room = Math.min(width, READING_WIDTH) - 2 * SPACE.lg + SPACE.xs;
  const perRow = tilesPerRow(
    options.length,
    Math.floor(room / (minTileWidth * textScale + SPACE.xs)),
  );
  // Too wide for one more to fit, then grown to fill the row.
  const shape = {
    flexBasis: `${100 / (perRow + 1)}%`,
    flexDirection: DIRECTIONS[markPlace],
  } as const;

  return (
    <Section label={label}>
      <RadioGroup label={label} style={styles.grid}>
        {options.map((option) => (
          <Tappable
            key={labelOf(option)}
            role="radio"
            ignoresDoubleTap
            aria-label={labelOf(option)}
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[styles.tile, shape, option === value ? choiceStyles.chosen : choiceStyles.idle]}
          >
            {renderMark(option)}
            <Text
              size={markPlace === "before" ? "body" : "caption"}
              weight={option === value ? "medium" : "regular"}
            >
              {labelOf(option)}
            </Text>
          </Tappable>
        ))}
      </RadioGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.xs },
  tile: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    columnGap: SPACE.xs,
    rowGap: SPACE.xxs,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
});
