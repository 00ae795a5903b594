import { useState } from "react";
import { ColorDot } from "@/components/ui/color-dot";
import { Group } from "@/components/ui/group";
import { Row } from "@/components/ui/row";
import { ConfirmPage } from "@/components/ui/sheet/page";
import { resolveType, toTypeList, type Board } from "@/domain/board";
import type { TaskType } from "@/domain/schema";
import { countOf } from "@/domain/text";
import { useJob } from "@/hooks/use-job";
import { useActions } from "@/stores/board-context";

interface Props {
  types: Board["types"];
  type: TaskType;
  taskCount: number;
  onClose: () => void;
}

export function DeleteTypePage({ types, type, taskCount, onClose }: Props) {
  const actions = useActions();
  const others = toTypeList(types.filter((other) => other !== type));
  const [heirId, setHeirId] = useState(resolveType(others, "other").id);
  const { running, run } = useJob<"delete">();
  const isInUse = taskCount > 0;

  async function remove(): Promise<void> {
    if (await actions.deleteType(type.id, heirId)) onClose();
  }

  return (
    <ConfirmPage
      title={`Delete “${type.name}”?`}
      message={
        isInUse ? `Choose a type for its ${countOf(taskCount, "task")}.` : "No task has this type."
      }
      confirm={{
        label: isInUse ? "Delete and reassign" : "Delete",
        isBusy: running !== null,
        onPress: () => void run("delete", remove),
      }}
      onCancel={onClose}
    >
      {isInUse && (
        <Group role="radiogroup" aria-label="New type for its tasks">
          {others.map(({ id, name, color }) => (
            <Row
              key={id}
              role="radio"
              label={name}
              leading={<ColorDot color={color} size={12} />}
              isChosen={id === heirId}
              onPress={() => setHeirId(id)}
            />
          ))}
        </Group>
      )}
    </ConfirmPage>
  );
}
