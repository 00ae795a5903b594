import { View } from "react-native";
import { usePalette } from "@/styles/palette";

export function ColorDot({ color, size = 8 }: { color: string; size?: number }) {
  // The faint rim keeps white visible on a light ground and black on a dark one.
  const rim = { borderWidth: 1, borderColor: usePalette().hover };
  return (
    <View
      style={{ width: size, height: size, borderRadius: size, backgroundColor: color, ...rim }}
    />
  );
}
