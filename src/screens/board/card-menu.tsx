import { router } from "expo-router";
import ArrowDownToLine from "lucide-react-native/icons/arrow-down-to-line";
import ArrowUpToLine from "lucide-react-native/icons/arrow-up-to-line";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useRef } from "react";
import { useStore } from "zustand";
import { DeleteTaskPage } from "@/components/delete-task-page";
import { STATUS_ICONS } from "@/components/task-icons";
import { Group } from "@/components/ui/group";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Section } from "@/components/ui/section";
import type { Anchor } from "@/components/ui/sheet/dialog-frame";
import { SheetPage } from "@/components/ui/sheet/page";
import { Sheet } from "@/components/ui/sheet/sheet";
import { STATUS_LABELS } from "@/domain/labels";
import type { Destination } from "@/domain/move";
import { STATUSES, type Task } from "@/domain/schema";
import { useActions } from "@/stores/board-context";
import { useControls, type OpenMenu } from "./controls";
import type { Point } from "./drag/geometry";

interface PageProps {
  task: Task;
  onMove: (destination: Destination) => void;
  onEdit: () => void;
  onDelete: () => void;
}

function MenuPage({ task, onMove, onEdit, onDelete }: PageProps) {
  return (
    <SheetPage title={task.title}>
      <Section label="Move to…">
        <Group>
          {STATUSES.map((status) => (
            <Row
              key={status}
              label={STATUS_LABELS[status]}
              leading={<Icon {...STATUS_ICONS[status]} />}
              isChosen={status === task.status}
              onPress={() => onMove({ status })}
            />
          ))}
        </Group>
      </Section>
      <Group>
        <Row
          label="Move to top"
          leading={<Icon glyph={ArrowUpToLine} />}
          onPress={() => onMove({ status: task.status, place: "top" })}
        />
        <Row
          label="Move to bottom"
          leading={<Icon glyph={ArrowDownToLine} />}
          onPress={() => onMove({ status: task.status, place: "bottom" })}
        />
      </Group>
      <Group>
        <Row label="Edit" leading={<Icon glyph={Pencil} />} onPress={onEdit} />
        <Row label="Delete" leading={<Icon glyph={Trash} />} onPress={onDelete} />
      </Group>
    </SheetPage>
  );
}

/** `stageCorner` is the stage's top left corner in the window. */
export function CardMenu({ stageCorner }: { stageCorner: Point }) {
  const actions = useActions();
  const { machine, commands, focus, menu: menuStore } = useControls();
  const menu = useStore(menuStore);
  const refocus = useRef<(() => void) | null>(null);
  const close = () => menuStore.setState(null);

  function closeWith(task: Task, change: () => void): void {
    refocus.current = focus.keepNear(task);
    close();
    change();
  }

  function anchorOf(task: Task): Anchor {
    const index = commands.showing()[task.status].indexOf(task);
    const { x, y } = machine.cardCorner(task.status, machine.lanes[task.status].rows().top(index));
    return { x: stageCorner.x + x, y: stageCorner.y + y, width: machine.scene().layout.cardWidth };
  }

  function pageFor({ task, isConfirming }: OpenMenu) {
    if (isConfirming) {
      const remove = () => closeWith(task, () => void actions.deleteTask(task.id));
      return <DeleteTaskPage title={task.title} onDelete={remove} onCancel={close} />;
    }
    return (
      <MenuPage
        task={task}
        onMove={(destination) => closeWith(task, () => commands.move(task, destination))}
        onEdit={() => {
          close();
          router.navigate({ pathname: "/editor", params: { id: task.id } });
        }}
        onDelete={() => menuStore.setState({ task, isConfirming: true })}
      />
    );
  }

  return (
    <Sheet
      anchor={menu && !menu.isConfirming ? anchorOf(menu.task) : undefined}
      onDismiss={close}
      onGone={() => {
        refocus.current?.();
        refocus.current = null;
      }}
    >
      {menu && pageFor(menu)}
    </Sheet>
  );
}
