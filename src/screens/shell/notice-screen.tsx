import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Logo } from "@/components/logo";
import { Screen, ScreenBody } from "@/components/screen";
import { Text } from "@/components/ui/text";
import { SPACE } from "@/styles/tokens";

interface Props {
  title: string;
  message: string;
  children?: ReactNode;
}

/** Stands in for the whole app when there is no board to show. */
export function NoticeScreen({ title, message, children }: Props) {
  return (
    <Screen>
      <ScreenBody ground="canvas">
        <View style={styles.column}>
          <Logo size={48} />
          <View style={styles.words}>
            <Text role="heading" aria-level={1} size="headline" weight="semibold">
              {title}
            </Text>
            <Text size="lead" tone="soft">
              {message}
            </Text>
          </View>
          {children}
        </View>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    width: "100%",
    maxWidth: 440,
    alignSelf: "center",
    gap: SPACE.xl,
    paddingTop: 3 * SPACE.xl,
  },
  words: { gap: SPACE.sm },
});
