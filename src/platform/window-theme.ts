import { setBackgroundColorAsync } from "expo-system-ui";
import type { ThemeChoice } from "@/domain/schema";

/** Colors what shows behind the app, as during a rotation. */
export function paintWindow(color: string): void {
  void setBackgroundColorAsync(color);
}

/** A phone's splash screen stays up until the stored theme applies, so it needs no reminder. */
export function noteThemeChoice(_choice: ThemeChoice): void {}
