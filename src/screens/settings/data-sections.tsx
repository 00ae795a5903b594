import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import FileBraces from "lucide-react-native/icons/file-braces";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { ErasePage } from "@/components/erase-page";
import { useRestore } from "@/components/restore/use-restore";
import { Group } from "@/components/ui/group";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Section } from "@/components/ui/section";
import { Sheet } from "@/components/ui/sheet/sheet";
import { dateLabel } from "@/domain/date-labels";
import { useSharing } from "@/hooks/use-sharing";
import { useBoard, useOpenBoard } from "@/stores/board-context";
import { setQuery } from "@/stores/board-view";
import { showNotice } from "@/stores/toasts";

export function FileSections() {
  const { store, actions, transfers } = useOpenBoard();
  const lastBackupAt = useBoard(({ settings }) => settings.lastBackupAt);
  const sharing = useSharing();
  const restore = useRestore();

  async function createBackup(): Promise<void> {
    await actions.changeSettings({ lastBackupAt: await transfers.shareBackup(store.current()) });
  }

  return (
    <>
      <Section label="Backup">
        <Group>
          <Row
            label="Create backup"
            hint={lastBackupAt ? `Last created ${dateLabel(lastBackupAt)}` : "None created yet"}
            leading={<Icon glyph={Archive} />}
            opens
            {...sharing("backup", createBackup)}
          />
          <Row
            label="Restore backup"
            hint="Replace this board or merge into it"
            leading={<Icon glyph={ArchiveRestore} />}
            opens
            {...restore.trigger}
          />
        </Group>
      </Section>
      <Section label="Export data">
        <Group>
          <Row
            label="Export JSON"
            leading={<Icon glyph={FileBraces} />}
            opens
            {...sharing("JSON file", () => transfers.exportJson(store.current()))}
          />
          <Row
            label="Export CSV"
            leading={<Icon glyph={FileSpreadsheet} />}
            opens
            {...sharing("CSV file", () => transfers.exportCsv(store.current()))}
          />
        </Group>
      </Section>
      {restore.sheet}
    </>
  );
}

export function StartOverSection() {
  const { actions, store } = useOpenBoard();
  const [isAsking, setIsAsking] = useState(false);
  const close = () => setIsAsking(false);

  async function erase(): Promise<void> {
    if (!(await actions.deleteAllData()) || !(await store.finishSaving())) return;
    close();
    setQuery(null);
    showNotice("All data deleted");
  }

  return (
    <Section label="Start over">
      <Group>
        <Row
          label="Delete all data"
          leading={<Icon glyph={Trash} />}
          opens
          onPress={() => setIsAsking(true)}
        />
      </Group>
      <Sheet onDismiss={close}>
        {isAsking && (
          <ErasePage
            title="Delete all data?"
            message="Every task, type and setting on this device will be deleted. This can't be undone."
            onErase={erase}
            onCancel={close}
          />
        )}
      </Sheet>
    </Section>
  );
}
