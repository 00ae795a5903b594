import { useState } from "react";
import { useJob } from "@/hooks/use-job";
import { showProblem } from "@/stores/toasts";
import { ConfirmPage } from "./ui/sheet/page";
import { TextField } from "./ui/text-field";

const WORD_TO_TYPE = "DELETE";

interface Props {
  title: string;
  message: string;
  onErase: () => Promise<unknown>;
  onCancel: () => void;
}

/** The typed confirmation before everything is deleted. */
export function ErasePage({ onErase, ...page }: Props) {
  const [word, setWord] = useState("");
  const isTyped = word.trim().toUpperCase() === WORD_TO_TYPE;
  const { running, run } = useJob<"erase">();
  const erase = () =>
    isTyped && run("erase", onErase).catch(() => showProblem("Couldn't delete — try again"));
  return (
    <ConfirmPage
      {...page}
      confirm={{
        label: "Delete all data",
        disabled: !isTyped,
        isBusy: running !== null,
        onPress: erase,
      }}
    >
      <TextField
        label={`Type ${WORD_TO_TYPE} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        value={word}
        onChangeText={setWord}
        onSubmitEditing={erase}
      />
    </ConfirmPage>
  );
}
