import { STATUS_LABELS } from "@/domain/labels";
import { STATUSES, type Status } from "@/domain/schema";
import { STATUS_ICONS } from "./task-icons";
import { Icon } from "./ui/icon";
import { TilePicker } from "./ui/tile-picker";

interface Props {
  label: string;
  value: Status;
  onChange: (status: Status) => void;
}

export function StatusPicker(props: Props) {
  return (
    <TilePicker
      {...props}
      options={STATUSES}
      labelOf={(status) => STATUS_LABELS[status]}
      renderMark={(status) => <Icon {...STATUS_ICONS[status]} size={16} />}
      markPlace="above"
      minTileWidth={74}
    />
  );
}
