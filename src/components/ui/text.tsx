import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from "react-native";
import { usePalette } from "@/styles/palette";
import type { Tone } from "@/styles/themes";
import { typography, type TextSize, type TextWeight } from "@/styles/typography";

interface Props extends TextProps {
  size?: TextSize;
  weight?: TextWeight;
  tone?: Tone;
  align?: "auto" | "left" | "center" | "right";
  /** Takes the free width of its row. */
  grow?: boolean;
}

const looks = new Map<string, TextStyle>();

export function Text({
  size = "body",
  weight = "regular",
  tone = "ink",
  align = "left",
  grow = false,
  style,
  ...rest
}: Props) {
  const color = usePalette()[tone];
  const key = `${size} ${weight} ${color} ${align} ${grow}`;
  if (!looks.has(key)) {
    const flex = grow ? { flex: 1 } : { flexShrink: 1 };
    const look = { ...typography(size, weight), ...flex, color, textAlign: align, minWidth: 0 };
    looks.set(key, StyleSheet.create({ look }).look);
  }
  return <NativeText style={[looks.get(key), style]} {...rest} />;
}
