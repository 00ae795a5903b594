import { remembering } from "./remembering";
import type { Task } from "./schema";

const BEYOND_ASCII = /[\u0080-\uffff]/;
const ACCENTS = /[\u0300-\u036f]|[\u064b-\u065f]/g;

/** Upper case also joins ß with ss and both Greek sigmas, which lower case keeps apart. */
function fold(text: string): string {
  const upper = text.toUpperCase();
  if (!BEYOND_ASCII.test(upper)) return upper;
  const bare = upper.normalize("NFKD").replace(ACCENTS, "").normalize("NFC");
  // A stroke is an accent to a reader, but Unicode does not split it off.
  return bare.replaceAll("Ø", "O").replaceAll("Ł", "L").replaceAll("Đ", "D");
}

export const searchableText = remembering((task: Task) =>
  fold(`${task.title}\n${task.description}`),
);

export function searchWords(query: string): string[] {
  return fold(query).split(/\s+/).filter(Boolean);
}
