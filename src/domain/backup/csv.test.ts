import { parse } from "csv-parse/sync";
import { expect, test, vi } from "vitest";
import { boardOf, CREATED_AT, NOW, task } from "@test/builders";
import { writeCsv } from "./csv";
import { fileName } from "./write";

const HEADER =
  "\uFEFFid,title,description,status,priority,complexity,type,color,dueDate,order,createdAt,updatedAt,completedAt\r\n";
const recordsOf = (tasks) => parse(writeCsv(boardOf(tasks)), { bom: true, columns: true });

test("text is quoted, numbers are bare, and the type has its name", () => {
  expect(writeCsv(boardOf([]))).toBe(HEADER);
  expect(writeCsv(boardOf([task("A", { typeId: "work", order: -1.5 })]))).toBe(
    `${HEADER}"A","A","","backlog","medium",1,"Work",,,-1.5,"${CREATED_AT}","${CREATED_AT}",\r\n`,
  );
});

test("tasks come in board order", () => {
  const tasks = [
    task("D", { status: "completed" }),
    task("C", { status: "todo" }),
    task("B", { order: 2 }),
    task("A"),
  ];
  expect(recordsOf(tasks).map(({ id }) => id)).toEqual(["A", "B", "C", "D"]);
});

test.each(['a, "b"', "one\ntwo\r\n=three", "Größe; Résumé", "🎉 来週 مراجعة"])(
  "another parser reads %j back",
  (text) => {
    expect(recordsOf([task("A", { title: text, description: text })])).toMatchObject([
      { title: text, description: text },
    ]);
  },
);

test.each(["=1+1", "+44", "-10%", "@home", "\tx", "\rx", "=1\n+2"])(
  "%j stays text in a spreadsheet",
  (text) => {
    expect(recordsOf([task(text, { description: text })])).toMatchObject([
      { id: `'${text}`, title: `'${text}`, description: `'${text}` },
    ]);
  },
);

test("a file is named in local time", () => {
  vi.stubEnv("TZ", "Pacific/Auckland");
  expect(fileName("tasks", "csv", NOW)).toBe("fourlane-tasks-2027-01-08-0100.csv");
  vi.unstubAllEnvs();
});
