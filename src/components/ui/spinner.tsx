import { ActivityIndicator } from "react-native";
import { usePalette } from "@/styles/palette";
import type { Tone } from "@/styles/themes";

export function Spinner({ tone = "soft" }: { tone?: Tone }) {
  return <ActivityIndicator aria-label="Working" color={usePalette()[tone]} />;
}
