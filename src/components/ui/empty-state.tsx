import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SPACE } from "@/styles/tokens";
import { Button, type ButtonProps } from "./button";
import { Text } from "./text";

export function EmptyState({ message, action }: { message: string; action?: ButtonProps }) {
  return (
    <View pointerEvents="box-none" style={styles.empty}>
      <Text size="lead" tone="soft" align="center">
        {message}
      </Text>
      {action && <Button kind="link" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xxs,
    paddingHorizontal: SPACE.xl,
  },
});
