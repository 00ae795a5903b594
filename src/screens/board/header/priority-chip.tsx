import ChevronDown from "lucide-react-native/icons/chevron-down";
import { memo, useState } from "react";
import { PRIORITY_ICONS } from "@/components/task-icons";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Group } from "@/components/ui/group";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { SheetPage } from "@/components/ui/sheet/page";
import { Sheet } from "@/components/ui/sheet/sheet";
import { PRIORITY_LABELS } from "@/domain/labels";
import { PRIORITIES_HIGHEST_FIRST, type Priority } from "@/domain/schema";
import { toggled } from "@/domain/view";
import { useActions, useBoard } from "@/stores/board-context";

function priorityChipLabel([first, ...rest]: Priority[]): string {
  if (!first) return "Priority";
  return `Priority: ${rest.length === 0 ? PRIORITY_LABELS[first] : rest.length + 1}`;
}

export const PriorityChip = memo(function PriorityChip() {
  const actions = useActions();
  const chosen = useBoard(({ settings }) => settings.boardFilter.priorities);
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  return (
    <>
      <Chip
        role="button"
        label={priorityChipLabel(chosen)}
        isChosen={chosen.length > 0}
        trailing={<Icon glyph={ChevronDown} tone="ink" size={16} />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet onDismiss={close}>
        {isOpen && (
          <SheetPage
            title="Filter by priority"
            footer={<Button kind="primary" label="Done" testID="confirm" onPress={close} />}
          >
            <Group>
              {PRIORITIES_HIGHEST_FIRST.map((priority) => (
                <Row
                  key={priority}
                  role="checkbox"
                  label={PRIORITY_LABELS[priority]}
                  leading={<Icon {...PRIORITY_ICONS[priority]} />}
                  isChosen={chosen.includes(priority)}
                  onPress={() =>
                    void actions.changeFilter(({ priorities }) => ({
                      priorities: toggled(priorities, priority),
                    }))
                  }
                />
              ))}
            </Group>
          </SheetPage>
        )}
      </Sheet>
    </>
  );
});
