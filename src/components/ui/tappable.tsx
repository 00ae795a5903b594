import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from "react-native";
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
      dataSet={{ hoverShades: "self" }}
      style={({ pressed }) => [rest.disabled && styles.disabled, style, pressed && styles.pressed]}
      onPress={(event) => {
        if (!(noteTap(event) && ignoresDoubleTap)) onPress();
      }}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
