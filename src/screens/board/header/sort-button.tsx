import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import Calendar from "lucide-react-native/icons/calendar";
import ChevronsUp from "lucide-react-native/icons/chevrons-up";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import { useState } from "react";
import { Chip } from "@/components/ui/chip";
import { Group } from "@/components/ui/group";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/row";
import { SheetPage } from "@/components/ui/sheet/page";
import { Sheet } from "@/components/ui/sheet/sheet";
import { SORT_LABELS } from "@/domain/labels";
import { SORTS } from "@/domain/schema";
import { sortOf } from "@/screens/board/showing";
import { useActions, useBoard } from "@/stores/board-context";

const OPTIONS = {
  manual: { glyph: GripVertical, hint: "As you arranged them" },
  priority: { glyph: ChevronsUp, hint: "Critical first" },
  dueDate: { glyph: Calendar, hint: "Soonest first, undated last" },
};

/** An icon under manual order, and a chip that shows the sort otherwise. */
export function SortButton({ isTight }: { isTight: boolean }) {
  const actions = useActions();
  const active = useBoard(sortOf);
  const [isOpen, setIsOpen] = useState(false);
  const open = () => setIsOpen(true);
  return (
    <>
      {active === "manual" ? (
        <IconButton label="Sort" glyph={ArrowUpDown} onPress={open} />
      ) : (
        <Chip
          role="button"
          label={SORT_LABELS[active]}
          aria-label={`Sort: ${SORT_LABELS[active]}`}
          isChosen
          isIconOnly={isTight}
          leading={
            <Icon glyph={isTight ? OPTIONS[active].glyph : ArrowUpDown} tone="brand" size={16} />
          }
          onPress={open}
        />
      )}
      <Sheet onDismiss={() => setIsOpen(false)}>
        {isOpen && (
          <SheetPage title="Sort cards">
            <Group>
              {SORTS.map((boardSort) => (
                <Row
                  key={boardSort}
                  label={SORT_LABELS[boardSort]}
                  hint={OPTIONS[boardSort].hint}
                  leading={<Icon glyph={OPTIONS[boardSort].glyph} />}
                  isChosen={boardSort === active}
                  onPress={() => {
                    setIsOpen(false);
                    void actions.changeSettings({ boardSort });
                  }}
                />
              ))}
            </Group>
          </SheetPage>
        )}
      </Sheet>
    </>
  );
}
