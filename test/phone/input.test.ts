import { impactAsync } from "expo-haptics";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { AccessibilityInfo, DeviceEventEmitter, Platform } from "react-native";
import { State } from "react-native-gesture-handler";
import { deviceStorage } from "@/platform/device-storage";
import { easeOut } from "@/styles/motion";
import { boardOf, column, idsOf } from "@test/builders";
import { carry, drag, row, swipe } from "./support/finger";
import { changeAppState, control, open, pass, press, stored, type } from "./support/phone";

const board = boardOf([...column("backlog", "A B C D"), ...column("todo", "X Y")]);
const storedIds = async (status) => idsOf((await stored()).columns[status]);
const pressBack = () => act(async () => DeviceEventEmitter.emit("hardwareBackPress"));

test("a held card ticks, and lands between the two that it was carried to", async () => {
  await open(board);
  await drag(row(0), row(2));
  expect(impactAsync).toHaveBeenCalledWith("light");
  expect(await storedIds("backlog")).toBe("B C A D");
});

test("a card held at the side edge turns the page and drops there", async () => {
  await open(board);
  const release = await carry(row(1), row(1, 380));
  await pass(500);
  await release();
  expect(await storedIds("todo")).toBe("X B Y");
});

test("holding and releasing opens the menu", async () => {
  await open(board);
  await drag(row(1), row(1));
  await press("Move to bottom");
  expect(await storedIds("backlog")).toBe("A C D B");
});

test("one swipe turns one column, however long it is", async () => {
  await open(board);
  await swipe(-900);
  expect(control("2 To Do tasks", "tab")).toBeSelected();
});

test("a second finger's swipe turns no page during a drag", async () => {
  await open(board);
  const release = await carry(row(0), row(1));
  await swipe(-300);
  await release();
  expect(await storedIds("backlog")).toBe("B A C D");
});

test("a drag that the system cancels writes nothing", async () => {
  await open(board);
  await drag(row(0), row(2), State.CANCELLED);
  expect(deviceStorage.writes).toEqual([]);
});

const INTERRUPTIONS = {
  "leaving the app": () => changeAppState("background"),
  ...(Platform.OS === "android" && { "the back button": pressBack }),
};

test.each(Object.keys(INTERRUPTIONS))("%s returns a held card", async (interruption) => {
  await open(board);
  const release = await carry(row(0), row(2));
  expect(screen.getByTestId("drop-gap")).toBeOnTheScreen();
  await INTERRUPTIONS[interruption]();
  await release();
  expect(deviceStorage.writes).toEqual([]);
});

test("the back button or back swipe asks before dropping unsaved changes", async () => {
  await open(board);
  await press("Add task");
  type("Title", "Half done");
  if (Platform.OS === "android") await pressBack();
  else
    fireEvent(screen.getByLabelText("Title"), "nativeDismissCancelled", {
      nativeEvent: { dismissCount: 1 },
    });
  await pass();
  expect(screen).toHavePathname("/editor");
  await press("Discard");
  expect(screen).toHavePathname("/");
});

test("a screen reader moves a card, hears where it went, and keeps its Undo", async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  await open(board);
  for (const [actionName, words] of [
    ["down", "Moved to Backlog, 3 of 4"],
    ["up", "Moved to Backlog, 2 of 4"],
    ["todo", "Moved to To Do, 1 of 3"],
  ]) {
    expect(control("B").props.accessibilityActions).toContainEqual(
      expect.objectContaining({ name: actionName }),
    );
    fireEvent(control("B"), "accessibilityAction", { nativeEvent: { actionName } });
    await pass(10_000);
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(words, {
      queue: true,
    });
  }
  await press("Undo");
  expect(await storedIds("backlog")).toBe("A B C D");
});

test("a motion never starts backwards", () => {
  expect([-0.1, 0, 0.5, 1].map(easeOut)).toEqual([0, 0, 0.875, 1]);
});
