import { getDocumentAsync } from "expo-document-picker";
import { screen } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { deviceStorage } from "@/platform/device-storage";
import { boardOf, task } from "@test/builders";
import { changeAppState, control, lastShared, open, pass, press, stored } from "./support/phone";

const board = boardOf([task("A")]);

test("the splash screen stays until the board has been read", async () => {
  let answer;
  jest
    .spyOn(deviceStorage, "getItem")
    .mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  await open(board);
  expect(hideSplashScreen).not.toHaveBeenCalled();
  answer(null);
  await pass();
  expect(hideSplashScreen).toHaveBeenCalled();
});

test("unreadable data gets the recovery screen, and can be shared as it is", async () => {
  deviceStorage.data.set("tasks", '[{"title":"Cut sh');
  await open();
  await press("Save a copy of the raw data");
  expect(await lastShared().file.text()).toContain("Cut sh");
  expect(deviceStorage.writes).toEqual([]);
});

test("a shared file outlives the share sheet, until the next launch", async () => {
  await open(board, { path: "/settings" });
  await press("Export JSON");
  expect(lastShared().file.exists).toBe(true);
  screen.unmount();
  await open();
  expect(lastShared().file.exists).toBe(false);
});

test("a share that fails says so, and is not noted as a backup", async () => {
  await open(board, { path: "/settings" });
  shareAsync.mockRejectedValueOnce(new Error("No activity"));
  await press("Create backup");
  expect(screen.getByRole("alert")).toHaveTextContent("Couldn't share the backup — try again");
  expect((await stored()).settings.lastBackupAt).toBeNull();
});

test("a cancelled picker is silent", async () => {
  await open(board, { path: "/settings" });
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await press("Restore backup");
  expect(control("Restore backup")).not.toBeBusy();
  expect(screen.getAllByRole(/alert|heading/)).toEqual([control("Settings", "heading")]);
});

test("the calendar picks a due date", async () => {
  await open(boardOf([task("A", { dueDate: "2030-03-01" })]), { path: "/editor?id=A" });
  for (const name of [/^Pick a date/, "17", "Save"]) await press(name);
  expect((await stored()).columns.backlog[0].dueDate).toBe("2030-03-17");
});

test("a card turns overdue on resume", async () => {
  await open(boardOf([task("A", { dueDate: "2090-01-01" })]));
  expect(control("A")).not.toHaveTextContent(/Overdue/);
  jest.setSystemTime(new Date(2090, 0, 2));
  await changeAppState("active");
  expect(control("A")).toHaveTextContent(/Overdue/);
});

test("the offer to undo leaves after six seconds", async () => {
  await open(board, { path: "/task?id=A" });
  await press("To Do", "radio");
  await pass(4900);
  expect(control("Undo")).toBeOnTheScreen();
  await pass(200);
  expect(screen.queryByText("Undo")).toBeNull();
});
