import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { View } from "react-native";
import { ColorPicker } from "@/components/color-picker";
import { CountedField } from "@/components/counted-field";
import { TypeBadge } from "@/components/task-marks";
import { Button } from "@/components/ui/button";
import { Section } from "@/components/ui/section";
import { ConfirmPage } from "@/components/ui/sheet/page";
import { Text } from "@/components/ui/text";
import type { Board } from "@/domain/board";
import { MAX_TYPE_NAME_LENGTH, type TaskType } from "@/domain/schema";
import { leastUsedSwatch, typeNameError, whyNoTypeDeletion } from "@/domain/task-types";
import { useJob } from "@/hooks/use-job";
import { useActions } from "@/stores/board-context";

interface Props {
  /** As they were when the sheet opened, so a name being saved does not clash with itself. */
  types: Board["types"];
  /** Absent for a new type. */
  type?: TaskType;
  onDelete: () => void;
  onClose: () => void;
}

export function TypeFormPage({ types, type, onDelete, onClose }: Props) {
  const actions = useActions();
  const [name, setName] = useState(type?.name ?? "");
  const [color, setColor] = useState(type?.color ?? leastUsedSwatch(types));
  const [hasTried, setHasTried] = useState(false);
  const { running, run } = useJob<"save">();
  const error = typeNameError(types, name, type?.id);
  const whyItStays = whyNoTypeDeletion(types);

  function save(): void {
    setHasTried(true);
    if (error) return;
    void run("save", async () => {
      const draft = { name, color };
      if (await (type ? actions.editType(type.id, draft) : actions.addType(draft))) onClose();
    });
  }

  return (
    <ConfirmPage
      title={type ? "Edit type" : "New type"}
      confirm={{ kind: "primary", label: "Save", isBusy: running !== null, onPress: save }}
      onCancel={onClose}
    >
      <CountedField
        label="Name"
        value={name}
        limit={MAX_TYPE_NAME_LENGTH}
        error={hasTried || name.trim() !== "" ? error : undefined}
        onChangeText={setName}
        autoFocus={!type}
        enterKeyHint="done"
        blurOnSubmit={false}
        onSubmitEditing={save}
      />
      <ColorPicker value={color} onChange={setColor} />
      <Section label="Preview">
        <View testID="type-preview" style={{ flexDirection: "row" }}>
          <TypeBadge name={name.trim() || "Type"} color={color} />
        </View>
      </Section>
      {type && (
        <Button
          label="Delete type"
          glyph={Trash}
          disabled={whyItStays !== undefined}
          onPress={onDelete}
        />
      )}
      {type && whyItStays !== undefined && <Text tone="soft">{whyItStays}</Text>}
    </ConfirmPage>
  );
}
