import { useRef, useState } from "react";

function afterNextPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

/** Runs one job at a time, so a second tap does nothing, and says which one is running. */
export function useJob<Name extends string>() {
  const [running, setRunning] = useState<Name | null>(null);
  const isBusy = useRef(false);

  async function run(name: Name, job: () => Promise<unknown>): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    setRunning(name);
    try {
      // Long work holds the thread, so its spinner has to be on screen first.
      await afterNextPaint();
      await job();
    } finally {
      isBusy.current = false;
      setRunning(null);
    }
  }

  return { running, run };
}
