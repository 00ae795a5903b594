import { remembering } from "./remembering";
import type { Task } from "./schema";

const BEYOND_ASCII = /[\u0080-\uffff]/;
const ACCENTS = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]/g;
/** The same to a reader, though not to Unicode. iOS types curly quotes by default. */
const LOOKALIKES: Record<string, string> = {
  Ø: "O",
  Ł: "L",
  Đ: "D",
  ẞ: "SS",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
};
const ANY_LOOKALIKE = new RegExp(`[${Object.keys(LOOKALIKES).join("")}]`, "g");

/** Upper case also joins ß with ss and both Greek sigmas, which lower case keeps apart. */
function fold(text: string): string {
  const upper = text.toUpperCase();
  if (!BEYOND_ASCII.test(upper)) return upper;
  const bare = upper.normalize("NFKD").replace(ACCENTS, "").normalize("NFC");
  return bare.replace(ANY_LOOKALIKE, (found) => LOOKALIKES[found] ?? found);
}

export const searchableText = remembering((task: Task) =>
  fold(`${task.title}\n${task.description}`),
);

export function searchWords(query: string): string[] {
  return fold(query).split(/\s+/).filter(Boolean);
}
