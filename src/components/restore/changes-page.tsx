import { useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { Group } from "@/components/ui/group";
import { SheetPage } from "@/components/ui/sheet/page";
import { Text } from "@/components/ui/text";
import type { MergeChange } from "@/domain/backup/restore";
import { STATUS_LABELS } from "@/domain/labels";
import { formatCount } from "@/domain/text";
import { SPACE } from "@/styles/tokens";

const PAGE_SIZE = 100;

function describeChange({ task, overwritten }: MergeChange): string {
  const column = STATUS_LABELS[task.status];
  if (!overwritten) return `Added to ${column}`;
  return overwritten.status === task.status
    ? `Updated in ${column}`
    : `Updated, and moved from ${STATUS_LABELS[overwritten.status]} to ${column}`;
}

export function ChangesPage({ changes, onBack }: { changes: MergeChange[]; onBack: () => void }) {
  const [shown, setShown] = useState(PAGE_SIZE);
  const overwritesFirst = [...changes].sort(
    (a, b) => Number(!a.overwritten) - Number(!b.overwritten),
  );
  return (
    <SheetPage title="What Merge changes" footer={<Button label="Back" onPress={onBack} />}>
      <Group>
        {overwritesFirst.slice(0, shown).map((change) => (
          <View key={change.task.id} accessible style={styles.change}>
            <Text numberOfLines={2}>{change.task.title}</Text>
            <Text size="caption" tone="soft">
              {describeChange(change)}
            </Text>
          </View>
        ))}
      </Group>
      {shown < changes.length && (
        <Button
          kind="link"
          label={`Show more (${formatCount(changes.length - shown)} left)`}
          onPress={() => setShown(shown + PAGE_SIZE)}
        />
      )}
    </SheetPage>
  );
}

const styles = StyleSheet.create({
  change: { paddingVertical: SPACE.sm, paddingHorizontal: SPACE.lg },
});
