import { useState } from "react";
import { Button } from "@/components/ui/button";
import { SheetPage } from "@/components/ui/sheet/page";
import { Sheet } from "@/components/ui/sheet/sheet";
import type { Backup } from "@/domain/backup/read";
import { InvalidData, NewerVersion } from "@/domain/backup/refusal";
import type { Board } from "@/domain/board";
import { useJob } from "@/hooks/use-job";
import { useBoard, useOpenBoard } from "@/stores/board-context";
import { showNotice } from "@/stores/toasts";
import type { Transfers } from "@/stores/transfers";
import { RestoreSteps } from "./restore-steps";

interface Refusal {
  title: string;
  message: string;
}

function refusalFor(error: unknown): Refusal {
  if (error instanceof NewerVersion)
    return { title: error.message, message: "Update Fourlane to restore this backup" };
  if (error instanceof InvalidData) return { title: "Not a backup file", message: error.message };
  return {
    title: "Couldn't read the file",
    message: "Check that it is on this device, then try again",
  };
}

function useBackupPicker(transfers: Transfers) {
  const [picked, setPicked] = useState<Backup | Refusal | null>(null);
  const { running, run } = useJob<"read">();
  const close = () => setPicked(null);

  /** `save` resolves to whether the board was saved. After a failure the preview stays open. */
  function sheetFor(device: Board | null, save: (board: Board) => Promise<boolean>) {
    async function restore(board: Board): Promise<void> {
      if (await save(board)) close();
    }
    return (
      <Sheet onDismiss={close}>
        {picked &&
          ("board" in picked ? (
            <RestoreSteps backup={picked} device={device} onRestore={restore} onCancel={close} />
          ) : (
            <SheetPage
              {...picked}
              footer={<Button label="Close" testID="confirm" onPress={close} />}
            />
          ))}
      </Sheet>
    );
  }

  const pick = () => transfers.pickBackup().catch(refusalFor).then(setPicked);
  const trigger = { isBusy: running !== null, onPress: () => void run("read", pick) };
  return { trigger, isOpen: picked !== null, sheetFor };
}

/** Restores into the open board. Spread `trigger` on a button or row, and render `sheet`. */
export function useRestore() {
  const { actions, transfers } = useOpenBoard();
  const { trigger, isOpen, sheetFor } = useBackupPicker(transfers);
  const device = useBoard((board) => (isOpen ? board : null));
  // The restored board is on screen while it saves, and the preview must not describe that one.
  const [deviceBeforeSave, setDeviceBeforeSave] = useState<Board | null>(null);

  function save(board: Board): Promise<boolean> {
    if (board === device) showNotice("Nothing new in this backup");
    setDeviceBeforeSave(device);
    return actions.restore(board).finally(() => setDeviceBeforeSave(null));
  }

  return { trigger, sheet: sheetFor(deviceBeforeSave ?? device, save) };
}

/** The same over unreadable data. */
export function useRestoreOver(transfers: Transfers, save: (board: Board) => Promise<boolean>) {
  const { trigger, sheetFor } = useBackupPicker(transfers);
  return { trigger, sheet: sheetFor(null, save) };
}
