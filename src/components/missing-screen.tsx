import { router } from "expo-router";
import { BackButton, Screen, TitleBar } from "./screen";
import { EmptyState } from "./ui/empty-state";

export function MissingScreen({ thing }: { thing: "task" | "page" }) {
  return (
    <Screen>
      <TitleBar title="Not found" leading={<BackButton />} />
      <EmptyState
        message={`This ${thing} doesn't exist.`}
        action={{ label: "Back to the board", onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}
