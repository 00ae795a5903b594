import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Download from "lucide-react-native/icons/download";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { ErasePage } from "@/components/erase-page";
import { useRestoreOver } from "@/components/restore/use-restore";
import { Button } from "@/components/ui/button";
import { Group } from "@/components/ui/group";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet/sheet";
import { FIRST_LAUNCH_BOARD, type Board } from "@/domain/board";
import { useJob } from "@/hooks/use-job";
import { useSharing } from "@/hooks/use-sharing";
import { SAVE_FAILED } from "@/stores/board-store";
import type { Launcher } from "@/stores/launcher";
import { showProblem } from "@/stores/toasts";
import { NoticeScreen } from "./notice-screen";

export function RecoveryScreen({ launcher, cause }: { launcher: Launcher; cause: string }) {
  const { transfers } = launcher;
  const { running, run } = useJob<"retry">();
  const sharing = useSharing();
  const [isErasing, setIsErasing] = useState(false);
  const stopErasing = () => setIsErasing(false);

  async function tryAgain(): Promise<void> {
    await launcher.tryAgain();
    if (launcher.phase.getState().name === "unreadable")
      showProblem("Still couldn't open the board");
  }

  async function recoverWith(board: Board): Promise<boolean> {
    try {
      await launcher.recoverWith(board);
      return true;
    } catch {
      showProblem(SAVE_FAILED);
      return false;
    }
  }

  const restore = useRestoreOver(transfers, recoverWith);

  return (
    <NoticeScreen
      title="Couldn't open your board"
      message={`${cause}. Nothing has been changed or deleted.`}
    >
      <Button
        kind="primary"
        label="Try again"
        isBusy={running !== null}
        onPress={() => void run("retry", tryAgain)}
      />
      <Group>
        <Row
          label="Save a copy of the raw data"
          hint="Do this before either step below"
          leading={<Icon glyph={Download} />}
          opens
          {...sharing("raw data", transfers.shareRawData)}
        />
        <Row
          label="Restore a backup"
          leading={<Icon glyph={ArchiveRestore} />}
          opens
          {...restore.trigger}
        />
        <Row
          label="Start over"
          leading={<Icon glyph={Trash} />}
          opens
          onPress={() => setIsErasing(true)}
        />
      </Group>
      {restore.sheet}
      <Sheet onDismiss={stopErasing}>
        {isErasing && (
          <ErasePage
            title="Start over?"
            message="The unreadable data will be deleted and you get an empty board. This can't be undone."
            onErase={() => recoverWith(FIRST_LAUNCH_BOARD)}
            onCancel={stopErasing}
          />
        )}
      </Sheet>
    </NoticeScreen>
  );
}
