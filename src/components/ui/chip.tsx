import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/styles/tokens";
import { useChoiceStyles } from "./choice-styles";
import { Tappable } from "./tappable";
import { Text } from "./text";

interface Props extends Pick<ViewProps, "onLayout" | "aria-label"> {
  role: "button" | "checkbox" | "radio";
  label: string;
  onPress: () => void;
  isChosen?: boolean;
  isIconOnly?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Chip({ label, isChosen = false, isIconOnly, leading, trailing, ...rest }: Props) {
  const choiceStyles = useChoiceStyles();
  return (
    <Tappable
      aria-label={label}
      aria-checked={rest.role === "button" ? undefined : isChosen}
      dataSet={{ hoverShades: "child" }}
      style={styles.target}
      {...rest}
    >
      <View style={[styles.pill, isChosen ? choiceStyles.chosen : choiceStyles.idle]}>
        {leading}
        {!isIconOnly && (
          <Text weight={isChosen ? "medium" : "regular"} numberOfLines={1}>
            {label}
          </Text>
        )}
        {trailing}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    maxWidth: "100%",
    justifyContent: "center",
    paddingVertical: SPACE.xxs,
    borderRadius: RADIUS.round,
  },
  pill: {
    minHeight: 34,
    minWidth: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
    paddingHorizontal: 10,
    borderRadius: RADIUS.round,
  },
});
