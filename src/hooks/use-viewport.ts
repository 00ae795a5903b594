import { useWindowDimensions } from "react-native";
import { OWN_TEXT_SCALE } from "@/styles/text-scale";
import { BREAKPOINTS } from "@/styles/tokens";

const SHORT_HEIGHT = 480;
const LARGE_TEXT_SCALE = 1.25;

export function useViewport() {
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = fontScale * OWN_TEXT_SCALE;
  return {
    width,
    height,
    textScale,
    isWide: width >= BREAKPOINTS.wide,
    isShort: height < SHORT_HEIGHT,
    hasLargeText: textScale >= LARGE_TEXT_SCALE,
  };
}
