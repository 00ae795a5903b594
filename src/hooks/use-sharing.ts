import { showProblem } from "@/stores/toasts";
import { useJob } from "./use-job";

/** Returns the props for a control that shares a file. The share sheet takes one at a time. */
export function useSharing() {
  const { running, run } = useJob<string>();
  return (what: string, share: () => Promise<unknown>) => ({
    isBusy: running === what,
    onPress() {
      run(what, share).catch(() => showProblem(`Couldn't share the ${what} — try again`));
    },
  });
}
