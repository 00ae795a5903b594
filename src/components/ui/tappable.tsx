import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { PRESSED_STYLE } from "@/styles/press-feedback";

interface Props extends Omit<PressableProps, "style" | "role"> {
  role: Role;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it looks different when hovered, pressed and disabled. */
export function Tappable({ style, ...rest }: Props) {
  return (
    <Pressable
      style={({ pressed }) => [
        rest.disabled ? styles.disabled : styles.enabled,
        style,
        pressed && PRESSED_STYLE,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  enabled: {
    _web: {
      _classNames: "tappable",
    },
  },
  disabled: { opacity: 0.45 },
});
