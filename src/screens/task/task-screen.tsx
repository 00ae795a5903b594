import { router, useLocalSearchParams } from "expo-router";
import Copy from "lucide-react-native/icons/copy";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { DeleteTaskPage } from "@/components/delete-task-page";
import { MissingScreen } from "@/components/missing-screen";
import { BackButton, leaveScreen, Screen, ScreenBody, TitleBar } from "@/components/screen";
import { StatusPicker } from "@/components/status-picker";
import { Stripe } from "@/components/task-marks";
import { Button, ButtonPair } from "@/components/ui/button";
import { Panel } from "@/components/ui/group";
import { Sheet } from "@/components/ui/sheet/sheet";
import { Text } from "@/components/ui/text";
import { findTask, resolveType } from "@/domain/board";
import type { Task } from "@/domain/schema";
import { useJob } from "@/hooks/use-job";
import { useActions, useBoard } from "@/stores/board-context";
import { revealTask } from "@/stores/board-view";
import { showNotice } from "@/stores/toasts";
import { TaskFacts } from "./task-facts";

function TaskDetail({ task, onDelete }: { task: Task; onDelete: () => void }) {
  const { id } = task;
  const actions = useActions();
  const type = useBoard((board) => resolveType(board.types, task.typeId));
  const [isConfirming, setIsConfirming] = useState(false);
  const { running, run } = useJob<"duplicate">();
  const stopConfirming = () => setIsConfirming(false);

  async function duplicate(): Promise<void> {
    const copyId = await actions.duplicateTask(id);
    if (copyId === null) return;
    showNotice("Task duplicated");
    revealTask(copyId);
    router.dismissTo("/");
  }

  const edit = () => router.navigate({ pathname: "/editor", params: { id } });
  return (
    <Screen>
      <TitleBar
        title="Task"
        leading={<BackButton />}
        action={<Button kind="primary" label="Edit" onPress={edit} />}
      />
      <ScreenBody>
        <Panel>
          <Stripe color={task.color ?? type.color} />
          <Text role="heading" aria-level={2} size="headline" weight="semibold" selectable>
            {task.title}
          </Text>
          {task.description !== "" && (
            <Text size="input" align="auto" selectable>
              {task.description}
            </Text>
          )}
        </Panel>
        <StatusPicker
          label="Move status"
          value={task.status}
          onChange={(status) => void actions.moveTask(id, { status })}
        />
        <TaskFacts task={task} type={type} />
        <ButtonPair>
          <Button
            label="Duplicate"
            ignoresDoubleTap
            glyph={Copy}
            isBusy={running !== null}
            onPress={() => void run("duplicate", duplicate)}
          />
          <Button label="Delete" glyph={Trash} onPress={() => setIsConfirming(true)} />
        </ButtonPair>
      </ScreenBody>
      <Sheet onDismiss={stopConfirming}>
        {isConfirming && (
          <DeleteTaskPage
            title={task.title}
            onDelete={() => {
              stopConfirming();
              onDelete();
            }}
            onCancel={stopConfirming}
          />
        )}
      </Sheet>
    </Screen>
  );
}

export function TaskScreen() {
  const { id = "" } = useLocalSearchParams<{ id?: string }>();
  const actions = useActions();
  // A deleted task stays on this screen while it slides away.
  const [deleted, setDeleted] = useState<Task>();
  const task = useBoard((board) => findTask(board.columns, id)) ?? deleted;
  if (!task) return <MissingScreen thing="task" />;

  function remove(): void {
    setDeleted(task);
    void actions.deleteTask(id);
    leaveScreen();
  }
  return <TaskDetail task={task} onDelete={remove} />;
}
