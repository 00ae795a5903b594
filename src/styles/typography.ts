import { OWN_TEXT_SCALE } from "./text-scale";
import { FONTS, TEXT_SIZES } from "./tokens";

export type TextSize = keyof typeof TEXT_SIZES;
export type TextWeight = keyof typeof FONTS;

export function typography(size: TextSize, weight: TextWeight = "regular") {
  const { fontSize, lineHeight } = TEXT_SIZES[size];
  return {
    fontFamily: FONTS[weight],
    fontSize: fontSize * OWN_TEXT_SCALE,
    lineHeight: lineHeight * OWN_TEXT_SCALE,
  };
}
