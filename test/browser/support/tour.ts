import { expect } from "@playwright/test";
import { writeBackup } from "@/domain/backup/write";
import { boardOf, NOW, task } from "@test/builders";
import { pointOf } from "./pointers";

/** Walks through every screen and sheet, on a board with a Backlog, and calls `visit` at each. */
export async function tour(app, board, visit) {
  const { page, dialog } = app;
  const [{ id }] = board.columns.backlog;
  const press = (name, within) => app.button(name, within).first().click();

  async function visitSheet(name) {
    await expect(dialog.getByRole("heading")).toBeInViewport();
    await pointOf(dialog.getByRole("heading"));
    await visit(name);
  }

  async function visitAndClose(name) {
    await visitSheet(name);
    await page.keyboard.press("Escape");
    await dialog.waitFor({ state: "detached" });
  }

  await app.open();
  await visit("first launch");
  await app.goTo("statistics");
  await visit("empty statistics");

  await app.open(board);
  await app.card(id).waitFor();
  await visit("board");
  await press("Sort");
  await visitAndClose("sort");
  await press("Priority");
  await visitAndClose("priority filter");
  await app.openMenu(id);
  await visitSheet("card menu");
  await press("Delete");
  await visitAndClose("delete task");
  await press("Search");
  await page.keyboard.type("zzz");
  await visit("search");
  await press("Close search");

  await app.card(id).click({ position: { x: 30, y: 20 } });
  await app.radio("To Do").click();
  await visit("task");
  await press("Edit");
  await app.field("Title").fill("");
  await press("Save");
  await visit("editor");
  await press(/^Pick a date/);
  await visitAndClose("calendar");
  await press("Cancel");
  await visitSheet("discard");
  await app.choose("Discard");
  await press("Back");

  await app.goTo("statistics");
  await visit("statistics");
  await app.goTo("settings");
  await visit("settings");
  await app.pick({ text: writeBackup(boardOf([task("From a backup")]), NOW) });
  await visitSheet("restore");
  await press("See changes");
  await visitAndClose("changes");
  await app.pick({ text: "{" });
  await visitAndClose("not a backup");
  await press("Delete all data");
  await visitAndClose("delete all");

  await press("Manage types");
  await visit("types");
  await press(/tasks?$/);
  await visitSheet("type form");
  await press("Delete type");
  await visitAndClose("delete type");

  await app.store([["tasks", "{"]]);
  await app.open();
  await visit("recovery");
}
