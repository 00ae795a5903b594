import type { Storage } from "@/storage/storage";

/** What the stores need from the device. */
export interface Services {
  storage: Storage;
  now: () => number;
  newId: () => string;
}
