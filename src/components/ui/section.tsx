import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/styles/tokens";
import { Text } from "./text";

interface Props {
  label: string;
  /** Sits at the far end of the label's line. */
  aside?: ReactNode;
  children: ReactNode;
}

export function Section({ label, aside, children }: Props) {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text size="caption" weight="medium" tone="soft" grow>
          {label}
        </Text>
        {aside}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.xs },
  heading: { flexDirection: "row", alignItems: "center", paddingHorizontal: 2, zIndex: 1 },
});
