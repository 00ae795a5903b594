import type { ThemeChoice } from "@/domain/schema";

export function paintWindow(color: string): void {
  document.querySelector("meta[name=theme-color]")?.setAttribute("content", color);
}

/** `index.html` reads the note before its first paint, so a dark launch never flashes white. */
export function noteThemeChoice(choice: ThemeChoice): void {
  const root = document.documentElement;
  root.dataset.theme = choice;
  // Unistyles leaves this class behind, where it would stop the colors following the system.
  if (choice === "system") root.classList.remove("light", "dark");
  try {
    localStorage.setItem("fourlane-theme", choice);
  } catch {
    // Without the note, only the first paint can be wrong.
  }
}
