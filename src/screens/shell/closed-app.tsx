import { Button } from "@/components/ui/button";
import { useJob } from "@/hooks/use-job";
import type { Launcher, Phase } from "@/stores/launcher";
import { NoticeScreen } from "./notice-screen";
import { RecoveryScreen } from "./recovery-screen";

function OtherTabScreen({ launcher }: { launcher: Launcher }) {
  const { running, run } = useJob<"take over">();
  const takeOver = () => void run("take over", () => launcher.start({ takeOver: true }));
  return (
    <NoticeScreen
      title="Fourlane is open in another tab"
      message={
        running
          ? "Waiting for the other tab to finish saving. If it doesn't answer, close it."
          : "One tab holds the board at a time, so that neither overwrites the other."
      }
    >
      <Button kind="primary" label="Use here" isBusy={running !== null} onPress={takeOver} />
    </NoticeScreen>
  );
}

/** Says why there is no board, and offers the way to one. */
export function ClosedApp({ launcher, phase }: { launcher: Launcher; phase: Phase }) {
  if (phase.name === "unreadable")
    return <RecoveryScreen launcher={launcher} cause={phase.cause} />;
  if (phase.name === "elsewhere") return <OtherTabScreen launcher={launcher} />;
  return (
    <NoticeScreen
      title="Fourlane needs a secure address"
      message="A browser can keep your board safe only at an https address or on localhost."
    />
  );
}
