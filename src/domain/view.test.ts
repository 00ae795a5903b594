import { describe, expect, test } from "vitest";
import { boardOf, column, idsOf, task } from "@test/builders";
import { changeSettings, NO_FILTER } from "./board";
import { checkDraft, newDraft } from "./draft";
import { createView } from "./view";

const board = boardOf(
  column("todo", "A B C D E", {
    A: { title: "Größe prüfen", typeId: "work", priority: "low", dueDate: "2027-03-01" },
    B: { title: "Send the Résumé", description: "to Łódź", typeId: "work", priority: "critical" },
    C: { title: "send flowers", typeId: "study", priority: "low", dueDate: "2026-12-31" },
    D: {
      title: "がっこう",
      typeId: "other",
      priority: "critical",
      dueDate: "2027-03-01",
      createdAt: "2027-01-05T00:00:00.000Z",
    },
  }),
);

function showing({ filter = {}, query = "", sort = "manual" }) {
  const view = createView({ filter: { ...NO_FILTER, ...filter }, query }, sort);
  return idsOf(view(board.columns).todo);
}

test.each([
  [{ filter: { typeIds: ["work", "study"] } }, "A B C"],
  [{ filter: { typeIds: ["work", "study"], priorities: ["low"] } }, "A C"],
  [{ query: "  SEND " }, "B C"],
  [{ query: "lodz resume" }, "B"],
  [{ query: "grosse" }, "A"],
  [{ query: "がっ" }, "D"],
  [{ query: "か" }, ""],
  [{ query: "send", filter: { typeIds: ["study"] } }, "C"],
  [{ sort: "priority" }, "B D E A C"],
  [{ sort: "dueDate" }, "C A D B E"],
])("the view for %j is “%s”", (choice, sequence) => {
  expect(showing(choice)).toBe(sequence);
});

describe("a new task", () => {
  test("starts in Backlog as Medium, complexity 1 and the first type", () => {
    expect(newDraft(boardOf([]))).toMatchObject({
      status: "backlog",
      priority: "medium",
      complexity: 1,
      typeId: "personal",
    });
  });

  test("takes the type of the task created last", () => {
    expect(newDraft(board).typeId).toBe("other");
  });

  test("starts inside the active filter", () => {
    const boardFilter = { typeIds: ["study", "work"], priorities: ["high"] };
    expect(newDraft(changeSettings(board, { boardFilter }))).toMatchObject({
      typeId: "study",
      priority: "high",
    });
  });
});

test.each([
  [{ title: "   " }, { title: "Enter a title" }],
  [{ title: ` ${"🎉".repeat(120)} ` }, {}],
  [{ title: "x".repeat(121) }, { title: "Use 120 characters or fewer" }],
  [{ description: `${"字".repeat(2000)}\n` }, {}],
  [{ description: "x".repeat(2001) }, { description: "Use 2,000 characters or fewer" }],
])("a draft's lengths count code points after trimming (%#)", (fields, errors) => {
  expect(checkDraft(task("A", fields)).errors).toEqual(errors);
});
