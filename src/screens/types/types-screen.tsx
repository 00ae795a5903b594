import { useMemo, useState } from "react";
import { BackButton, Screen, ScreenBody, TitleBar } from "@/components/screen";
import { Button } from "@/components/ui/button";
import { ColorDot } from "@/components/ui/color-dot";
import { Group } from "@/components/ui/group";
import { Row } from "@/components/ui/row";
import { Section } from "@/components/ui/section";
import { Sheet } from "@/components/ui/sheet/sheet";
import type { Board } from "@/domain/board";
import { MAX_TYPES, type TaskType } from "@/domain/schema";
import { countBy } from "@/domain/statistics";
import { whyNoNewType } from "@/domain/task-types";
import { countOf } from "@/domain/text";
import { useBoard } from "@/stores/board-context";
import { showProblem } from "@/stores/toasts";
import { DeleteTypePage } from "./delete-type-page";
import { TypeFormPage } from "./type-form-page";

interface Editing {
  types: Board["types"];
  type?: TaskType;
  /** How many tasks need a new type, once the user has asked to delete this one. */
  orphans?: number;
}

export function TypesScreen() {
  const types = useBoard((board) => board.types);
  const columns = useBoard((board) => board.columns);
  const tasksOf = useMemo(() => countBy(columns, "typeId"), [columns]);
  const [editing, setEditing] = useState<Editing | null>(null);
  const close = () => setEditing(null);

  function add(): void {
    const refusal = whyNoNewType(types);
    if (refusal) showProblem(refusal);
    else setEditing({ types });
  }

  function pageFor({ type, orphans, ...opened }: Editing) {
    if (type && orphans !== undefined) {
      return <DeleteTypePage {...opened} type={type} taskCount={orphans} onClose={close} />;
    }
    const askToDelete = () => setEditing({ ...opened, type, orphans: type && tasksOf(type.id) });
    return (
      <TypeFormPage key={type?.id} {...opened} type={type} onDelete={askToDelete} onClose={close} />
    );
  }

  return (
    <Screen>
      <TitleBar
        title="Types"
        leading={<BackButton />}
        action={<Button kind="primary" label="Add type" onPress={add} />}
      />
      <ScreenBody>
        <Section label={`${types.length} of ${MAX_TYPES} types`}>
          <Group role="group" aria-label="Types">
            {types.map((type) => (
              <Row
                key={type.id}
                label={type.name}
                value={countOf(tasksOf(type.id), "task")}
                leading={<ColorDot color={type.color} size={16} />}
                opens
                onPress={() => setEditing({ types, type })}
              />
            ))}
          </Group>
        </Section>
      </ScreenBody>
      <Sheet onDismiss={close}>{editing && pageFor(editing)}</Sheet>
    </Screen>
  );
}
