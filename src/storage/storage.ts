/** The device's key-value store. One `setItem` is atomic; nothing else is assumed of it. */
export interface Storage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Waits for writes whose order is free. After a failure none is still in flight. */
export async function inAnyOrder(writes: Promise<void>[]): Promise<void> {
  await Promise.allSettled(writes);
  await Promise.all(writes);
}
