import { useEffect } from "react";
import { announceAlert, isScreenReaderOn } from "@/platform/assistive";
import { dismissToast, useToasts, type Toast } from "@/stores/toasts";

const TOAST_MS = 6000;

async function present(toast: Toast): Promise<void> {
  announceAlert(toast.message);
  // Reaching a toast's button with a screen reader takes longer than any timer allows.
  if (!(await isScreenReaderOn())) setTimeout(() => dismissToast(toast), TOAST_MS);
}

/** Reads each new toast aloud and dismisses it in time, whichever screen shows it. */
export function useToastTimers(): void {
  useEffect(
    () =>
      useToasts.subscribe((toasts, before) => {
        for (const toast of [toasts.notice, toasts.problem]) {
          if (toast && toast !== before[toast.kind]) void present(toast);
        }
      }),
    [],
  );
}
