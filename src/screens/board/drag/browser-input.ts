import type { View } from "react-native";
import type { DragMachine } from "./machine";
import type { PointerSteering } from "./pointer-steering";

/** On a phone, an active gesture already takes the touch from scrolling and from presses. */
export function tameBrowserInput(
  _stage: View,
  _machine: DragMachine,
  _pointer: PointerSteering,
): () => void {
  return () => {};
}
