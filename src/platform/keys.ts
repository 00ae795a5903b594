import { BackHandler } from "react-native";

/** Takes a key's name, or "Undo" for Ctrl/Cmd+Z, and returns whether it used the key. */
export type KeyListener = (key: string) => boolean;

/** The only key that a phone passes to the app is Android's back button, which acts as Escape. */
export function listenToKeys(listener: KeyListener): () => void {
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => listener("Escape"));
  return () => subscription.remove();
}

/** A phone's controls answer a keyboard by themselves. */
export function teachControlsTheirKeys(): () => void {
  return () => {};
}
