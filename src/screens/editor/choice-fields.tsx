import { memo } from "react";
import { ColorPicker } from "@/components/color-picker";
import { StatusPicker } from "@/components/status-picker";
import { PRIORITY_ICONS } from "@/components/task-icons";
import { ComplexityDots } from "@/components/task-marks";
import { Icon } from "@/components/ui/icon";
import { TilePicker } from "@/components/ui/tile-picker";
import type { TaskDraft } from "@/domain/draft";
import { PRIORITY_LABELS } from "@/domain/labels";
import { COMPLEXITIES, PRIORITIES } from "@/domain/schema";
import { DueDateField, TypeField } from "./chip-fields";

interface Props extends Omit<TaskDraft, "title" | "description"> {
  onChange: (changes: Partial<TaskDraft>) => void;
}

/** Every field that is chosen rather than typed. Typing renders none of them again. */
export const ChoiceFields = memo(function ChoiceFields({ onChange, ...draft }: Props) {
  return (
    <>
      <StatusPicker
        label="Status"
        value={draft.status}
        onChange={(status) => onChange({ status })}
      />
      <TilePicker
        label="Priority"
        options={PRIORITIES}
        value={draft.priority}
        onChange={(priority) => onChange({ priority })}
        labelOf={(priority) => PRIORITY_LABELS[priority]}
        renderMark={(priority) => <Icon {...PRIORITY_ICONS[priority]} size={16} />}
        markPlace="before"
        minTileWidth={92}
      />
      <TilePicker
        label="Complexity"
        options={COMPLEXITIES}
        value={draft.complexity}
        onChange={(complexity) => onChange({ complexity })}
        labelOf={String}
        renderMark={(complexity) => <ComplexityDots count={complexity} />}
        markPlace="below"
        minTileWidth={24}
      />
      <TypeField value={draft.typeId} onChange={(typeId) => onChange({ typeId })} />
      <DueDateField value={draft.dueDate} onChange={(dueDate) => onChange({ dueDate })} />
      <ColorPicker
        value={draft.color}
        onChange={(color) => onChange({ color })}
        onClear={() => onChange({ color: null })}
      />
    </>
  );
});
