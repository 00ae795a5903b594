import type { View } from "react-native";
import type { DragMachine } from "./machine";

/** On a phone, an active gesture already takes the touch from scrolling and from presses. */
export function tameBrowserInput(_stage: View, _machine: DragMachine): () => void {
  return () => {};
}
