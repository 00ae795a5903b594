import { Children, isValidElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { RADIUS, SPACE } from "@/styles/tokens";

interface Props extends Pick<ViewProps, "role" | "aria-label"> {
  children: ReactNode;
}

/** Rows inside one border, with a line between each two. */
export function Group({ children, ...rest }: Props) {
  return (
    <View style={styles.frame} {...rest}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
    </View>
  );
}

/** Free content inside a group's border. */
export function Panel({ style, ...rest }: ViewProps) {
  return <View style={[styles.frame, styles.panel, style]} {...rest} />;
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    overflow: "hidden",
    borderRadius: RADIUS.group,
    borderWidth: 1,
    borderColor: theme.colors.line,
    backgroundColor: theme.colors.card,
  },
  divided: { borderTopWidth: 1, borderTopColor: theme.colors.line },
  panel: { padding: SPACE.lg, gap: SPACE.sm },
}));
