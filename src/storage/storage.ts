/** The device's key-value store. One `setItem` is atomic; nothing else is assumed of it. */
export interface Storage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
