import { unparse } from "papaparse";
import { allTasks, resolveType, type Board } from "@/domain/board";

const COLUMNS = [
  "id",
  "title",
  "description",
  "status",
  "priority",
  "complexity",
  "type",
  "color",
  "dueDate",
  "order",
  "createdAt",
  "updatedAt",
  "completedAt",
];

/** Without it, Excel reads UTF-8 as the system's code page. */
const BYTE_ORDER_MARK = "\uFEFF";
const STARTS_A_FORMULA = /^[=+\-@\t\r]/;

export function writeCsv(board: Board): string {
  const rows = allTasks(board.columns).map((task) => ({
    ...task,
    type: resolveType(board.types, task.typeId).name,
  }));
  const records = unparse(rows, {
    columns: COLUMNS,
    header: false,
    newline: "\r\n",
    quotes: (value: unknown) => typeof value === "string",
    escapeFormulae: STARTS_A_FORMULA,
  });
  const lines = [COLUMNS.join(","), records].filter(Boolean);
  return `${BYTE_ORDER_MARK}${lines.join("\r\n")}\r\n`;
}
