import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { MissingScreen } from "@/components/missing-screen";
import { findTask } from "@/domain/board";
import { draftOf, newDraft, type TaskDraft } from "@/domain/draft";
import { useActions, useBoard, useOpenBoard } from "@/stores/board-context";
import { TaskForm } from "./task-form";

function NewTask() {
  const { store, actions } = useOpenBoard();
  const [initial] = useState(() => newDraft(store.current()));
  return <TaskForm taskId={null} initial={initial} onSave={actions.createTask} />;
}

function ExistingTask({ id }: { id: string }) {
  const actions = useActions();
  const task = useBoard((board) => findTask(board.columns, id));
  if (!task) return <MissingScreen thing="task" />;
  const save = async (draft: TaskDraft) => ((await actions.editTask(id, draft)) ? id : null);
  return <TaskForm taskId={id} initial={draftOf(task)} onSave={save} />;
}

export function EditorScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id === undefined ? <NewTask /> : <ExistingTask key={id} id={id} />;
}
