import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SPACE } from "@/styles/tokens";
import { Button, type ButtonProps } from "./button";
import { Text } from "./text";

interface Props {
  message: string;
  action: ButtonProps;
  /** Leaves what is around the words in view. */
  isOverlay?: boolean;
}

export function EmptyState({ message, action, isOverlay = false }: Props) {
  return (
    <View pointerEvents="box-none" style={[styles.empty, !isOverlay && styles.ground]}>
      <View pointerEvents="box-none" style={styles.plate}>
        <Text size="lead" tone="soft" align="center">
          {message}
        </Text>
        <Button kind="link" {...action} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  empty: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
  },
  ground: { backgroundColor: theme.colors.lane },
  // Keeps the words clear of the gaps between a tablet's columns.
  plate: {
    alignItems: "center",
    gap: SPACE.xxs,
    paddingTop: SPACE.md,
    paddingHorizontal: SPACE.xl,
    backgroundColor: theme.colors.lane,
  },
}));
