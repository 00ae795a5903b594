import { StyleSheet } from "react-native";
import { RADIUS, TOUCH_TARGET } from "@/styles/tokens";
import { Icon, type IconLook } from "./icon";
import { Tappable } from "./tappable";

interface Props extends IconLook {
  label: string;
  ignoresDoubleTap?: boolean;
  size?: number;
  onPress: () => void;
}

export function IconButton({ label, glyph, tone, size = 22, ...press }: Props) {
  return (
    <Tappable role="button" aria-label={label} style={styles.button} {...press}>
      <Icon glyph={glyph} tone={tone} size={size} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
  },
});
