import { View } from "react-native";
import { useEasing } from "@/styles/motion";
import { usePalette } from "@/styles/palette";
import { plainStyles } from "@/styles/plain-styles";
import type { Tone } from "@/styles/themes";
import { RADIUS } from "@/styles/tokens";
import { EasingView } from "./easing-view";

interface Props {
  /** From 0 to 1. Any share above 0 is at least a dot. */
  share: number;
  thickness: number;
  tone?: Tone;
  /** A user's color, in place of a tone. */
  color?: string;
}

export function ShareBar({ share, thickness, tone = "brand", color }: Props) {
  const styles = useStyles();
  const colors = usePalette();
  const paint = { height: thickness, backgroundColor: color ?? colors[tone] };
  // A full bar slides out of its track, since easing a width would lay the screen out on each frame.
  const slide = { transform: [{ translateX: `${(share - 1) * 100}%` }] } as const;
  return (
    <View style={styles.track}>
      {share > 0 && <View style={[styles.fill, styles.dot, paint, { width: thickness }]} />}
      <EasingView style={[styles.fill, paint, slide, useEasing("settle")]} />
    </View>
  );
}

const useStyles = plainStyles((colors) => ({
  track: { overflow: "hidden", borderRadius: RADIUS.round, backgroundColor: colors.line },
  fill: { borderRadius: RADIUS.round },
  dot: { position: "absolute" },
}));
