import { View } from "react-native";
import { DURATION, useEasing } from "@/styles/motion";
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
  const fill = {
    width: `${share * 100}%`,
    minWidth: share > 0 ? thickness : 0,
    height: thickness,
    backgroundColor: color ?? colors[tone],
  } as const;
  return (
    <View style={styles.track}>
      <EasingView style={[styles.fill, fill, useEasing("width", DURATION.settle)]} />
    </View>
  );
}

const useStyles = plainStyles((colors) => ({
  track: { borderRadius: RADIUS.round, backgroundColor: colors.line },
  fill: { borderRadius: RADIUS.round },
}));
