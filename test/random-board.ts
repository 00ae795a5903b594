import { PRIORITIES } from "@/domain/schema";
import { boardOf, task } from "./builders";

/** A seeded generator of numbers from 0 up to 1. */
export function createRandom(seed) {
  let state = (seed * 7919) % 2147483647 || 1;
  const next = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const below = (limit) => Math.floor(next() * limit);
  return { next, below, pick: (options) => options[below(options.length)] };
}

const ENGLISH =
  "review draft send plan call order renew sketch compare test file book the a for before with invoice chapter contract roadmap passport budget slides survey garden report meeting design";
const SCRIPTS = [
  ...Array.from({ length: 7 }, () => ENGLISH),
  "Größe prüfen résumé café envoyer déjà revisión mañana überprüfen für 🎉 📦",
  "来週の 会議の 資料を 準備する 請求書 確認 送る 予約",
  "مراجعة العقد قبل يوم الخميس إرسال الفاتورة اجتماع",
].map((words) => words.split(" "));

const SPREAD = Object.entries({ backlog: 4, todo: 2, in_progress: 1, completed: 3 }).flatMap(
  ([status, tenths]) => Array.from({ length: tenths }, () => status),
);
const TYPE_IDS = ["personal", "work", "study", "project", "other"];

/** Titles of 3 to 10 words in mixed scripts; a third have descriptions, about 200 characters long. */
export function randomBoard(size, seed) {
  const { below, pick } = createRandom(seed);
  const tasks = Array.from({ length: size }, (_, index) => {
    const script = pick(SCRIPTS);
    const words = (count) => Array.from({ length: count }, () => pick(script)).join(" ");
    return task(`${index}_${seed}_`.padEnd(21, "t"), {
      title: words(3 + below(8)),
      description: below(3) === 0 ? words(5 + below(55)) : "",
      status: SPREAD[index % SPREAD.length],
      priority: pick(PRIORITIES),
      complexity: 1 + below(5),
      typeId: pick(TYPE_IDS),
      dueDate: below(2) === 0 ? `202${6 + below(2)}-0${1 + below(9)}-${10 + below(18)}` : null,
      order: index + 1,
    });
  });
  return boardOf(tasks);
}
