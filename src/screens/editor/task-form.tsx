import { router } from "expo-router";
import { useRef, useState } from "react";
import type { TextInput } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { CountedField } from "@/components/counted-field";
import { leaveScreen, Screen, ScreenBody, TitleBar } from "@/components/screen";
import { Button } from "@/components/ui/button";
import { ConfirmPage } from "@/components/ui/sheet/page";
import { Sheet } from "@/components/ui/sheet/sheet";
import { checkDraft, type TaskDraft } from "@/domain/draft";
import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH } from "@/domain/schema";
import { useJob } from "@/hooks/use-job";
import { revealTask } from "@/stores/board-view";
import { ChoiceFields } from "./choice-fields";
import { useDraft } from "./use-draft";

interface Props {
  initial: TaskDraft;
  /** Null for a new task. */
  taskId: string | null;
  /** Resolves to the task's id once it is saved. */
  onSave: (draft: TaskDraft) => Promise<string | null>;
}

export function TaskForm({ initial, taskId, onSave }: Props) {
  const isNew = taskId === null;
  const { draft, change, hasChanges, guard } = useDraft(taskId, initial);
  const { title, description, ...choices } = draft;

  const { valid, errors } = checkDraft(draft);
  const [hasTried, setHasTried] = useState(false);
  const { running, run } = useJob<"save">();
  const hasSaved = useRef(false);
  const body = useRef<KeyboardAwareScrollViewRef>(null);
  const titleInput = useRef<TextInput>(null);
  const descriptionInput = useRef<TextInput>(null);

  function save(): void {
    if (hasSaved.current) return;
    if (!valid) {
      setHasTried(true);
      body.current?.scrollTo({ y: 0 });
      (errors.title ? titleInput : descriptionInput).current?.focus();
      return;
    }
    void run("save", async () => {
      const id = await onSave(hasChanges ? valid : draft);
      if (id === null) return;
      hasSaved.current = true;
      revealTask(id);
      guard.leave(() => router.dismissTo("/"));
    });
  }

  return (
    <Screen hasNotices={false}>
      <TitleBar
        title={isNew ? "New task" : "Edit task"}
        isCentered
        leading={<Button kind="quiet" label="Cancel" onPress={() => guard.ask(leaveScreen)} />}
        action={<Button kind="primary" label="Save" isBusy={running !== null} onPress={save} />}
      />
      <ScreenBody ref={body} ground="canvas">
        <CountedField
          ref={titleInput}
          label="Title"
          placeholder="What needs doing?"
          value={title}
          limit={MAX_TITLE_LENGTH}
          error={hasTried || title.trim() !== "" ? errors.title : undefined}
          onChangeText={(text) => change({ title: text })}
          autoFocus={isNew}
          enterKeyHint="done"
          blurOnSubmit={false}
          onSubmitEditing={save}
        />
        <CountedField
          ref={descriptionInput}
          label="Description"
          placeholder="Add details"
          multiline
          value={description}
          limit={MAX_DESCRIPTION_LENGTH}
          error={errors.description}
          onChangeText={(text) => change({ description: text })}
        />
        <ChoiceFields {...choices} onChange={change} />
      </ScreenBody>
      <Sheet onDismiss={guard.stay}>
        {guard.isAsking && (
          <ConfirmPage
            title="Discard changes?"
            message="What you entered here has not been saved."
            confirm={{ label: "Discard", onPress: guard.discard }}
            cancelLabel="Keep editing"
            onCancel={guard.stay}
          />
        )}
      </Sheet>
    </Screen>
  );
}
