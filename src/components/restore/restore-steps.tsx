import { useMemo, useState } from "react";
import { ConfirmPage } from "@/components/ui/sheet/page";
import type { Backup } from "@/domain/backup/read";
import { planMerge, replacementBoard } from "@/domain/backup/restore";
import { countTasks, type Board } from "@/domain/board";
import { useJob } from "@/hooks/use-job";
import { ChangesPage } from "./changes-page";
import { PreviewPage, type Method } from "./preview-page";
import { describeReplace } from "./summaries";

interface Props {
  backup: Backup;
  /** Null when the device's data is unreadable, which leaves nothing to merge into. */
  device: Board | null;
  onRestore: (board: Board) => Promise<void>;
  onCancel: () => void;
}

export function RestoreSteps({ backup, device, onRestore, onCancel }: Props) {
  const plan = useMemo(() => device && planMerge(device, backup), [device, backup]);
  const [step, setStep] = useState<"preview" | "changes" | "confirm">("preview");
  const [method, setMethod] = useState<Method>(
    device && countTasks(device.columns) > 0 ? "Merge" : "Replace",
  );
  const { running, run } = useJob<Method>();
  const isBusy = running !== null;

  if (!device || !plan || step === "confirm") {
    const replace = () => void run("Replace", () => onRestore(replacementBoard(backup)));
    return (
      <ConfirmPage
        title="Replace this board?"
        message={describeReplace(device, backup)}
        confirm={{ label: "Replace", isBusy, onPress: replace }}
        onCancel={device ? () => setStep("preview") : onCancel}
      />
    );
  }
  if (step === "changes")
    return <ChangesPage changes={plan.changes} onBack={() => setStep("preview")} />;
  return (
    <PreviewPage
      backup={backup}
      device={device}
      plan={plan}
      chosen={method}
      isBusy={isBusy}
      onChoose={setMethod}
      onSeeChanges={() => setStep("changes")}
      onRestore={() =>
        method === "Merge" ? void run(method, () => onRestore(plan.board)) : setStep("confirm")
      }
      onCancel={onCancel}
    />
  );
}
