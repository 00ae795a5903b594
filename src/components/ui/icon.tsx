import type { LucideIcon } from "lucide-react-native";
import { memo } from "react";
import { usePalette } from "@/styles/palette";
import type { Tone } from "@/styles/themes";

export interface IconLook {
  glyph: LucideIcon;
  tone?: Tone;
}

/** Decoration only: the text or label beside it carries the meaning. */
export const Icon = memo(function Icon({
  glyph: Glyph,
  tone = "soft",
  size = 20,
}: IconLook & { size?: number }) {
  return <Glyph aria-hidden color={usePalette()[tone]} size={size} />;
});
