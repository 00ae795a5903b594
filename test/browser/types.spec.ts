import { expect } from "@playwright/test";
import { changeSettings, FIRST_LAUNCH_BOARD } from "@/domain/board";
import { boardOf, manyTypes, task } from "@test/builders";
import { test } from "./support/test";

const board = boardOf([task("A", { typeId: "work" })]);

test("a new type starts on an unused swatch, and a bad name is refused at the field", async ({
  app,
  page,
}) => {
  await app.open(board, "/types");
  await app.button("Add type").tap();
  await expect(app.radio("Red")).toBeChecked();
  for (const [name, error] of [
    [" ", "Enter a name"],
    [" WORK ", "There is already a type named “Work”"],
    ["x".repeat(31), "Use 30 characters or fewer"],
  ]) {
    await app.field("Name").fill(name);
    await app.confirm.tap();
    await expect(app.alert(error)).toBeVisible();
  }
  await app.field("Name").fill("Client");
  await app.radio("Lime").tap();
  await expect(page.getByTestId("type-preview").getByText("Client")).toHaveCSS(
    "background-color",
    "rgb(155, 197, 61)",
  );
  await app.choose("Save");
  await expect(app.button("Client 0 tasks")).toBeVisible();
  await expect(app.button("Add type")).toBeFocused();
});

test("a rename and recolor show on cards, chips, the editor, Statistics and the CSV", async ({
  app,
  page,
}) => {
  await app.open(board, "/types");
  await app.button("Work 1 task").tap();
  await app.field("Name").fill("WORK");
  await app.radio("Red").tap();
  await app.choose("Save");
  await app.button("Back").tap();

  await expect(app.card("A").getByText("WORK", { exact: true })).toHaveCSS(
    "background-color",
    "rgb(204, 61, 61)",
  );
  await expect(app.checkbox("WORK")).toBeVisible();
  await app.button("Add task").tap();
  await expect(app.radio("WORK")).toBeChecked();
  await app.button("Cancel").tap();
  await app.goTo("statistics");
  await expect(page.getByLabel("WORK: 1 task, 100%", { exact: true })).toBeVisible();
  await app.goTo("settings");
  expect((await app.download("Export CSV")).text).toContain(',"WORK",');
});

test("a deleted type leaves the filter, and Undo brings it back with its tasks", async ({
  app,
}) => {
  const filtered = changeSettings(board, { boardFilter: { typeIds: ["work"], priorities: [] } });
  await app.open(filtered, "/types");
  await app.button("Work 1 task").tap();
  await app.button("Delete type").tap();
  await app.radio("Study").tap();
  await app.choose("Delete and reassign");
  expect(await app.stored()).toMatchObject({
    columns: { backlog: [{ typeId: "study" }] },
    settings: { boardFilter: { typeIds: [] } },
  });
  await app.button("Undo").tap();
  await expect.poll(app.stored).toEqual(filtered);
});

test("the editor's draft survives Manage types, also when its type is deleted there", async ({
  app,
}) => {
  await app.open(boardOf([]), "/editor");
  await app.field("Title").fill("Kept");
  await app.radio("Study").tap();
  await app.button("Manage types").tap();
  await app.button("Study 0 tasks").tap();
  await app.button("Delete type").tap();
  await app.choose("Delete");
  await app.button("Back").tap();
  await expect(app.radio("Personal")).toBeChecked();
  await app.button("Save").tap();
  await expect.poll(app.storedTasks).toMatchObject([{ title: "Kept", typeId: "personal" }]);
});

test("the last type cannot be deleted and a 31st cannot be added, and each says why", async ({
  app,
}) => {
  await app.open(boardOf([], { types: FIRST_LAUNCH_BOARD.types.slice(0, 1) }), "/types");
  await app.button("Personal 0 tasks").tap();
  await expect(app.button("Delete type")).toBeDisabled();
  await expect(app.dialog).toContainText("the last one can't be deleted");

  await app.open(boardOf([], { types: manyTypes() }), "/types");
  await app.button("Add type").tap();
  await expect(app.alert("A board holds 30 types at most")).toBeVisible();
  await expect(app.dialog).toHaveCount(0);
});

test("a form survives a rotation, and the browser's back button closes only its sheet", async ({
  app,
  page,
}) => {
  await app.open(board, "/settings");
  await app.button("Manage types").tap();
  await app.button("Add type").tap();
  await app.field("Name").fill("Office");
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(app.confirm).toBeInViewport({ ratio: 1 });
  await expect(app.field("Name")).toHaveValue("Office");
  await page.evaluate(() => history.back());
  await expect(app.dialog).toHaveCount(0);
  await expect(page).toHaveURL("/types");
});
