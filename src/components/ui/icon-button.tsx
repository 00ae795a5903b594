import { StyleSheet } from "react-native-unistyles";
import { RADIUS, TOUCH_TARGET } from "@/styles/tokens";
import { Icon, type IconLook } from "./icon";
import { Tappable } from "./tappable";

interface Props extends IconLook {
  label: string;
  size?: number;
  onPress: () => void;
}

export function IconButton({ label, onPress, ...look }: Props) {
  return (
    <Tappable role="button" aria-label={label} onPress={onPress} style={styles.button}>
      <Icon size={22} {...look} />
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
