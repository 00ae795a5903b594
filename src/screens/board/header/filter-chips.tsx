import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import X from "lucide-react-native/icons/x";
import { memo, useRef, useState } from "react";
import { ScrollView, StyleSheet, type LayoutRectangle } from "react-native";
import { PRIORITY_ICONS } from "@/components/task-icons";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { ColorDot } from "@/components/ui/color-dot";
import { Group } from "@/components/ui/group";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { SheetPage } from "@/components/ui/sheet/page";
import { Sheet } from "@/components/ui/sheet/sheet";
import { PRIORITY_LABELS } from "@/domain/labels";
import { PRIORITIES_HIGHEST_FIRST, type BoardFilter, type Priority } from "@/domain/schema";
import { toggled } from "@/domain/view";
import { clearFilters } from "@/screens/board/showing";
import { useActions, useBoard } from "@/stores/board-context";
import { SPACE } from "@/styles/tokens";

function priorityChipLabel([first, ...rest]: Priority[]): string {
  if (!first) return "Priority";
  return `Priority: ${rest.length === 0 ? PRIORITY_LABELS[first] : rest.length + 1}`;
}

function PriorityChip({
  chosen,
  onToggle,
}: {
  chosen: Priority[];
  onToggle: (priority: Priority) => void;
}) {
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
                  onPress={() => onToggle(priority)}
                />
              ))}
            </Group>
          </SheetPage>
        )}
      </Sheet>
    </>
  );
}

/** Scrolls one chip into view, once both it and the row have been measured. */
function useScrollToChip() {
  const row = useRef<ScrollView>(null);
  const known = useRef<{ rowWidth?: number; chip?: LayoutRectangle; isDone?: boolean }>({});
  function learn(measurement: typeof known.current): void {
    const { rowWidth, chip, isDone } = Object.assign(known.current, measurement);
    if (!rowWidth || !chip || isDone) return;
    known.current.isDone = true;
    const x = Math.min(chip.x, chip.x + chip.width + SPACE.xl - rowWidth);
    row.current?.scrollTo({ x: Math.max(0, x), animated: false });
  }
  return [row, learn] as const;
}

export const FilterChips = memo(function FilterChips({
  isFiltered,
  isFolded,
}: {
  isFiltered: boolean;
  isFolded: boolean;
}) {
  const actions = useActions();
  const types = useBoard((board) => board.types);
  const filter = useBoard((board) => board.settings.boardFilter);
  const change = (changes: Partial<BoardFilter>) =>
    void actions.changeSettings({ boardFilter: { ...filter, ...changes } });

  const [row, learn] = useScrollToChip();
  const [chosenAtLaunch] = useState(types.find((type) => filter.typeIds.includes(type.id))?.id);

  return (
    <ScrollView
      ref={row}
      horizontal
      role="group"
      aria-label="Filters"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => learn({ rowWidth: event.nativeEvent.layout.width })}
      style={isFolded ? styles.folded : styles.row}
      contentContainerStyle={[styles.chips, !isFolded && styles.margins]}
    >
      {isFiltered && (
        <Chip
          role="button"
          label="Clear filters"
          isIconOnly
          leading={<Icon glyph={X} tone="ink" size={16} />}
          onPress={() => clearFilters(actions)}
        />
      )}
      <PriorityChip
        chosen={filter.priorities}
        onToggle={(priority) => change({ priorities: toggled(filter.priorities, priority) })}
      />
      {types.map(({ id, name, color }) => {
        const isChosen = filter.typeIds.includes(id);
        return (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            isChosen={isChosen}
            leading={
              isChosen ? <Icon glyph={Check} tone="brand" size={14} /> : <ColorDot color={color} />
            }
            onLayout={
              id === chosenAtLaunch
                ? (event) => learn({ chip: event.nativeEvent.layout })
                : undefined
            }
            onPress={() => change({ typeIds: toggled(filter.typeIds, id) })}
          />
        );
      })}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  folded: { flex: 1 },
  chips: { gap: SPACE.xs },
  margins: { paddingVertical: SPACE.xs, paddingHorizontal: SPACE.lg },
});
