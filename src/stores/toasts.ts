import { create } from "zustand";

export interface Toast {
  /** A problem has its own slot, so the next move's toast cannot hide it. */
  kind: "notice" | "problem";
  message: string;
  action?: { label: string; run: () => void };
}

interface Toasts extends Record<Toast["kind"], Toast | null> {
  /** A sheet covers the screen's toasts, so it shows problems itself. */
  openSheets: number;
}

export const useToasts = create<Toasts>(() => ({ notice: null, problem: null, openSheets: 0 }));

export function showNotice(message: string, action?: Toast["action"]): Toast {
  const notice: Toast = { kind: "notice", message, action };
  useToasts.setState({ notice });
  return notice;
}

export function showProblem(message: string): void {
  useToasts.setState({ problem: { kind: "problem", message } });
}

export function dismissToast(toast: Toast | null): void {
  if (toast && useToasts.getState()[toast.kind] === toast)
    useToasts.setState({ [toast.kind]: null });
}

/** Counts a sheet as open until the returned function is called. */
export function coverToasts(): () => void {
  const count = (change: number) =>
    useToasts.setState(({ openSheets }) => ({ openSheets: openSheets + change }));
  count(1);
  return () => count(-1);
}
