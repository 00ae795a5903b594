import { Children, isValidElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { plainStyles } from "@/styles/plain-styles";
import { RADIUS, SPACE } from "@/styles/tokens";

interface Props extends Pick<ViewProps, "role" | "aria-label"> {
  children: ReactNode;
}

/** Rows inside one border, with a line between each two. */
export function Group({ children, ...rest }: Props) {
  const styles = useStyles();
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
  const styles = useStyles();
  return <View style={[styles.frame, styles.panel, style]} {...rest} />;
}

const useStyles = plainStyles((colors) => ({
  frame: {
    overflow: "hidden",
    borderRadius: RADIUS.group,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.line },
  panel: { padding: SPACE.lg, gap: SPACE.sm },
}));
