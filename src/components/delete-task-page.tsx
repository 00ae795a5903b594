import { ConfirmPage } from "./ui/sheet/page";

interface Props {
  title: string;
  onDelete: () => void;
  onCancel: () => void;
}

export function DeleteTaskPage({ title, onDelete, onCancel }: Props) {
  return (
    <ConfirmPage
      title="Delete this task?"
      message={`“${title}” will be removed from the board.`}
      confirm={{ label: "Delete", onPress: onDelete }}
      onCancel={onCancel}
    />
  );
}
