import { parse } from "csv-parse/sync";
import { screen, within } from "expo-router/testing-library";
import Flame from "lucide-react-native/icons/flame";
import { StatusBar } from "react-native";
import { UnistylesRuntime } from "react-native-unistyles";
import { deviceStorage } from "@/platform/device-storage";
import { boardOf, task } from "@test/builders";
import { drag, row, tab } from "./support/finger";
import {
  addTask,
  column,
  lastShared,
  open,
  pick,
  press,
  progress,
  storedTasks,
  TABLET,
  type,
} from "./support/phone";

test("Acceptance 1: a fresh install has four empty columns and five types", async () => {
  await open();
  expect(screen.getAllByRole("tab", { name: /^0 .* tasks$/ })).toHaveLength(4);
  expect(screen.getByText("No tasks yet — tap + to add your first.")).toBeVisible();
  expect(progress()).toHaveTextContent("0% completed");
  await press("Settings", "tab");
  await press("Manage types");
  expect(screen.getByLabelText("Types")).toHaveTextContent(
    "Personal0 tasksWork0 tasksStudy0 tasksProject0 tasksOther0 tasks",
  );
});

test("Acceptance 2: a new task shows in Backlog with its priority and dots", async () => {
  await open();
  await addTask("Buy paper", "Critical", "2");
  const card = column("backlog").getByRole("button", { name: "Buy paper" });
  expect(card.findAllByType(Flame)).toHaveLength(1);
  expect(within(card).getByTestId("complexity").children).toHaveLength(2);
});

test("Acceptance 3: a blank title blocks saving", async () => {
  await open(boardOf([task("A")]), { path: "/editor?id=A" });
  type("Title", "");
  await press("Save");
  expect(screen.getByRole("alert")).toHaveTextContent("Enter a title");
  expect(deviceStorage.writes).toEqual([]);
});

test("Acceptance 4: a drag to Completed makes 100% and sets the time", async () => {
  await open(boardOf([task("A", { status: "todo" })]), { size: TABLET });
  await drag(row(0, 440), row(2, 1020));
  expect(progress()).toHaveTextContent(/^100% completed/);
  await press("A");
  expect(screen.getByLabelText("History")).toHaveTextContent(/Completed.*\d{4}.*\d\d/);
});

test("Acceptance 5: a drag out of Completed clears both", async () => {
  await open(boardOf([task("A", { status: "completed" })]));
  await press("1 Completed task", "tab");
  await drag(row(0), tab(2));
  expect(progress()).toHaveTextContent(/^0% completed/);
  expect(await storedTasks()).toMatchObject([{ status: "in_progress", completedAt: null }]);
});

test("Acceptance 6: deleting a type in use reassigns its tasks", async () => {
  await open(boardOf(["A", "B", "C"].map((id) => task(id, { typeId: "work" }))), {
    path: "/types",
  });
  await press("Work");
  await press("Delete type");
  await press("Other", "radio");
  await press("Delete and reassign");
  await press("Back");
  expect(column("backlog").getAllByText("Other")).toHaveLength(3);
  expect((await storedTasks()).map(({ typeId }) => typeId).join()).toBe("other,other,other");
});

test("Acceptance 7: the theme survives a force-close", async () => {
  await open();
  expect(screen.getByText("Fourlane")).toHaveStyle({ color: "#1A1E1C" });
  await press("Toggle theme");
  screen.unmount();

  const setTheme = jest.spyOn(UnistylesRuntime, "setTheme");
  await open();
  expect(setTheme).toHaveBeenCalledWith("dark");
  expect(screen.getByText("Fourlane")).toHaveStyle({ color: "#F4F6F5" });
  expect(screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle).toBe("light-content");
});

test("Acceptance 8: backup, delete all and Replace return identical tasks", async () => {
  await open();
  await addTask("One", "High", "Violet", "Today");
  await addTask("Zwölf 🎉", "Completed", "5");
  await addTask("Three", "Study");
  const tasks = await storedTasks();
  expect(tasks).toHaveLength(3);

  await press("Settings", "tab");
  await press("Create backup");
  const { file, options } = lastShared();
  const backup = await file.text();
  expect(options).toEqual({ mimeType: "application/json", UTI: "public.json" });

  await press("Delete all data");
  type("Type DELETE to confirm", "delete");
  await press("Delete all data");
  expect(await storedTasks()).toEqual([]);
  expect(file.exists).toBe(false);

  await pick(backup);
  await press("Restore");
  await press("Replace");
  expect(await storedTasks()).toEqual(tasks);
});

test("Acceptance 9: an unrelated file is refused and changes nothing", async () => {
  await open(boardOf([task("A")]), { path: "/settings" });
  const copy = await pick('{"items":["paper"]}');
  expect(screen.getByText("Not a backup file")).toBeOnTheScreen();
  expect(deviceStorage.writes).toEqual([]);
  expect(copy.exists).toBe(false);
});

test("Acceptance 10: creating, editing and deleting work offline", async () => {
  const noNetwork = jest.fn(() => {
    throw new Error("Airplane mode");
  });
  Object.assign(globalThis, { fetch: noNetwork, XMLHttpRequest: noNetwork, WebSocket: noNetwork });
  await open();
  await addTask("Draft");
  await press("Draft");
  await press("Edit");
  type("Title", "Final");
  await press("Save");
  expect(await storedTasks()).toMatchObject([{ title: "Final" }]);
  for (const name of ["Final", "Delete", "Delete"]) await press(name);
  expect(await storedTasks()).toEqual([]);
  expect(noNetwork).not.toHaveBeenCalled();
});

test.each([
  [768, 4],
  [767, 1],
])("Acceptance 11: at %i dp the board shows %i of its columns", async (width, count) => {
  await open(boardOf([]), { size: { width, height: 1024 } });
  expect(screen.getAllByTestId(/^column-(?!header)/)).toHaveLength(count);
});

test("Acceptance 12: the CSV has a header and a row for each task", async () => {
  await open(boardOf([task("A"), task("B")]), { path: "/settings" });
  await press("Export CSV");
  const { file, options } = lastShared();
  expect(options).toEqual({ mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
  expect(parse(await file.text(), { bom: true }).map((record) => record[1])).toEqual([
    "title",
    "A",
    "B",
  ]);
});
