import { Component, type ReactNode } from "react";
import { Button, ButtonPair } from "@/components/ui/button";
import { useSharing } from "@/hooks/use-sharing";
import { useOpenBoard } from "@/stores/board-context";
import { NoticeScreen } from "./notice-screen";

function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { store, transfers } = useOpenBoard();
  const sharing = useSharing();
  return (
    <NoticeScreen
      title="Something went wrong"
      message="This screen couldn't be shown. Your tasks are still saved on this device."
    >
      <ButtonPair>
        <Button
          label="Save a backup"
          {...sharing("backup", () => transfers.shareBackup(store.current()))}
        />
        <Button kind="primary" label="Try again" onPress={onRetry} />
      </ButtonPair>
    </NoticeScreen>
  );
}

export class CrashBoundary extends Component<{ children: ReactNode }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
