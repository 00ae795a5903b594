import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import { memo, useRef, useState } from "react";
import { ScrollView, StyleSheet, type LayoutRectangle } from "react-native";
import { Chip } from "@/components/ui/chip";
import { ColorDot } from "@/components/ui/color-dot";
import { Icon } from "@/components/ui/icon";
import type { TaskType } from "@/domain/schema";
import { toggled } from "@/domain/view";
import { clearFilters, useShowing } from "@/screens/board/showing";
import { useActions, useBoard, useOpenBoard } from "@/stores/board-context";
import { SPACE } from "@/styles/tokens";
import { PriorityChip } from "./priority-chip";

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

interface TypeChipProps {
  type: TaskType;
  onPlaced?: (chip: LayoutRectangle) => void;
}

const TypeChip = memo(function TypeChip({ type: { id, name, color }, onPlaced }: TypeChipProps) {
  const actions = useActions();
  const isChosen = useBoard(({ settings }) => settings.boardFilter.typeIds.includes(id));
  return (
    <Chip
      role="checkbox"
      label={name}
      isChosen={isChosen}
      leading={
        isChosen ? <Icon glyph={Check} tone="brand" size={14} /> : <ColorDot color={color} />
      }
      onLayout={onPlaced && ((event) => onPlaced(event.nativeEvent.layout))}
      onPress={() =>
        void actions.changeFilter(({ typeIds }) => ({ typeIds: toggled(typeIds, id) }))
      }
    />
  );
});

export const FilterChips = memo(function FilterChips({ isFolded }: { isFolded: boolean }) {
  const actions = useActions();
  const types = useBoard((board) => board.types);
  const isFiltered = useShowing(({ view }) => view.isFiltered);

  const [row, learn] = useScrollToChip();
  const { typeIds } = useOpenBoard().store.current().settings.boardFilter;
  const [chosenAtLaunch] = useState(types.find((type) => typeIds.includes(type.id))?.id);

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
      <PriorityChip />
      {types.map((type) => (
        <TypeChip
          key={type.id}
          type={type}
          onPlaced={type.id === chosenAtLaunch ? (chip) => learn({ chip }) : undefined}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  folded: { flex: 1 },
  chips: { gap: SPACE.xs },
  margins: { paddingVertical: SPACE.xs, paddingHorizontal: SPACE.lg },
});
