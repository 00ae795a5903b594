import * as z from "zod/mini";
import { InvalidData } from "@/domain/backup/refusal";
import { partKeySchema } from "./parts";
import { inAnyOrder, type Storage } from "./storage";

export const BOARD_KEYS = ["tasks", "types", "settings"] as const;
export const JOURNAL_KEY = "pending";

const journalSchema = z.object({
  /** The new value of each key that the change touches. */
  values: z.partialRecord(z.enum(BOARD_KEYS), z.string()),
  /** Parts that nothing names once those values stand. */
  discard: z.array(partKeySchema),
});

/** A change in flight. Writing it is one atomic step, after which any launch can finish it. */
export type Journal = z.infer<typeof journalSchema>;
export type Values = Journal["values"];

export function parseStored(key: string, text: string | null | undefined): unknown {
  if (typeof text !== "string") throw new InvalidData(`The “${key}” entry is missing`);
  try {
    return JSON.parse(text);
  } catch {
    throw new InvalidData(`The “${key}” entry is damaged`);
  }
}

export async function readJournal(storage: Storage): Promise<Journal | null> {
  const text = await storage.getItem(JOURNAL_KEY);
  if (text === null) return null;
  const journal = journalSchema.safeParse(parseStored(JOURNAL_KEY, text));
  if (!journal.success) throw new InvalidData("The last change was left in an unknown form");
  return journal.data;
}

export function writeJournal(storage: Storage, journal: Journal): Promise<void> {
  return storage.setItem(JOURNAL_KEY, JSON.stringify(journal));
}

export async function writeValues(storage: Storage, values: Values): Promise<void> {
  for (const [key, value] of Object.entries(values)) await storage.setItem(key, value);
}

/** Safe to repeat from any point, since the journal goes last. */
export async function finishJournal(storage: Storage, journal: Journal): Promise<void> {
  await writeValues(storage, journal.values);
  await inAnyOrder(journal.discard.map((key) => storage.removeItem(key)));
  await storage.removeItem(JOURNAL_KEY);
}
