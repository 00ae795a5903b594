import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { useChoiceStyles } from "@/components/ui/choice-styles";
import { RadioGroup } from "@/components/ui/radio-group";
import { ConfirmPage } from "@/components/ui/sheet/page";
import { Tappable } from "@/components/ui/tappable";
import { Text } from "@/components/ui/text";
import type { Backup } from "@/domain/backup/read";
import type { MergePlan } from "@/domain/backup/restore";
import type { Board } from "@/domain/board";
import { plainStyles } from "@/styles/plain-styles";
import { RADIUS, SPACE } from "@/styles/tokens";
import { describeBackup, describeMending, describeMerge, describeReplace } from "./summaries";

export type Method = "Merge" | "Replace";

interface OptionProps {
  method: Method;
  chosen: Method;
  summary: string;
  onChoose: (method: Method) => void;
  children?: ReactNode;
}

function Option({ method, chosen, summary, onChoose, children }: OptionProps) {
  const styles = useStyles();
  const choiceStyles = useChoiceStyles();
  const isChosen = method === chosen;
  return (
    <View style={[styles.option, isChosen ? choiceStyles.chosen : choiceStyles.idle]}>
      <Tappable
        role="radio"
        aria-checked={isChosen}
        onPress={() => onChoose(method)}
        style={styles.choice}
      >
        <View style={[styles.radio, isChosen && styles.radioOn]} />
        <View style={styles.words}>
          <Text size="lead" weight="medium">
            {method}
          </Text>
          <Text tone="soft">{summary}</Text>
        </View>
      </Tappable>
      {children}
    </View>
  );
}

interface Props {
  backup: Backup;
  device: Board;
  plan: MergePlan;
  chosen: Method;
  isBusy: boolean;
  onChoose: (method: Method) => void;
  onSeeChanges: () => void;
  onRestore: () => void;
  onCancel: () => void;
}

export function PreviewPage(props: Props) {
  const styles = useStyles();
  const { backup, device, plan, chosen, isBusy, onChoose, onSeeChanges, onRestore, onCancel } =
    props;
  const mending = describeMending(backup);
  const disabled = chosen === "Merge" && plan.refusal !== null;
  return (
    <ConfirmPage
      title="Restore backup"
      message={describeBackup(backup)}
      confirm={{ kind: "primary", label: "Restore", isBusy, disabled, onPress: onRestore }}
      onCancel={onCancel}
    >
      <RadioGroup label="How to restore" style={styles.options}>
        <Option method="Merge" summary={describeMerge(plan)} chosen={chosen} onChoose={onChoose}>
          {plan.changes.length > 0 && !plan.refusal && (
            <View style={styles.link}>
              <Button kind="link" label="See changes" onPress={onSeeChanges} />
            </View>
          )}
        </Option>
        <Option
          method="Replace"
          summary={describeReplace(device, backup)}
          chosen={chosen}
          onChoose={onChoose}
        />
      </RadioGroup>
      {mending !== "" && <Text tone="soft">{mending}</Text>}
    </ConfirmPage>
  );
}

const RADIO_SIZE = 20;

const useStyles = plainStyles((colors) => ({
  options: { gap: SPACE.xs },
  option: { overflow: "hidden", borderRadius: RADIUS.control },
  choice: { flexDirection: "row", alignItems: "center", gap: SPACE.md, padding: SPACE.md },
  radio: {
    width: RADIO_SIZE,
    height: RADIO_SIZE,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.edge,
  },
  radioOn: { borderWidth: 6, borderColor: colors.brand },
  words: { flex: 1 },
  link: { alignSelf: "flex-start", marginTop: -SPACE.lg, marginLeft: RADIO_SIZE + SPACE.md },
}));
