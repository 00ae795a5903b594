import { act } from "expo-router/testing-library";
import { DeviceEventEmitter } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { HEADER_HEIGHT, ROW_HEIGHT } from "./layout";
import { pass } from "./phone";

/** The middle of a row, in the first column unless `x` says otherwise. */
export const row = (index, x = 150) => ({ x, y: HEADER_HEIGHT + (index + 0.5) * ROW_HEIGHT });
export const tab = (index) => ({ x: 50 + index * 95, y: HEADER_HEIGHT / 2 });

async function play(name, events) {
  await act(async () => fireGestureHandler(getByGestureTestId(name), events));
  await pass();
}

export function drag(from, to, ending = State.END) {
  return play("hold", [
    { state: State.BEGAN, ...from },
    { state: State.ACTIVE, ...from },
    { state: State.ACTIVE, ...to },
    { state: ending, ...to },
  ]);
}

export function swipe(translationX) {
  return play("swipe", [{ translationX: 0 }, { translationX }, { state: State.END, translationX }]);
}

/** Lifts a card and carries it, with the finger still down, which `fireGestureHandler` cannot do. */
export async function carry(from, to) {
  const common = { handlerTag: getByGestureTestId("hold").handlerTag, numberOfPointers: 1 };
  async function send(name, event) {
    await act(async () => DeviceEventEmitter.emit(name, { ...common, ...event }));
    await pass(40);
  }
  await send("onGestureHandlerStateChange", {
    oldState: State.BEGAN,
    state: State.ACTIVE,
    ...from,
  });
  await send("onGestureHandlerEvent", { state: State.ACTIVE, ...to });
  return () =>
    send("onGestureHandlerStateChange", { oldState: State.ACTIVE, state: State.END, ...to });
}
