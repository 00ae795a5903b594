import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { PRESSED_STYLE } from "@/styles/press-feedback";
import { noteTap } from "./double-tap";

interface Props extends Omit<PressableProps, "style" | "role" | "onPress"> {
  role: Role;
  onPress: () => void;
  /** For a control that changes data at once, and can appear under a finger between two taps. */
  ignoresDoubleTap?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it looks different when hovered, pressed and disabled. */
export function Tappable({ style, onPress, ignoresDoubleTap, ...rest }: Props) {
  return (
    <Pressable
      style={({ pressed }) => [
        rest.disabled ? styles.disabled : styles.enabled,
        style,
        pressed && PRESSED_STYLE,
      ]}
      onPress={(event) => {
        if (!(noteTap(event) && ignoresDoubleTap)) onPress();
      }}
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
