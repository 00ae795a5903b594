import { NavigationBar } from "expo-navigation-bar";
import { DefaultTheme, ThemeProvider } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useLayoutEffect, useMemo, useState, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { UnistylesRuntime } from "react-native-unistyles";
import type { ThemeChoice } from "@/domain/schema";
import { noteThemeChoice, paintWindow } from "@/platform/window-theme";
import { usePalette } from "@/styles/palette";
import { SchemeContext } from "@/styles/scheme";
import { THEMES } from "@/styles/themes";

/** The navigator paints its own ground between screens, which would flash in the dark. */
function NavigatorTheme({ children }: { children: ReactNode }) {
  const background = usePalette().canvas;
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  useEffect(hideSplashScreen, []);
  return <ThemeProvider value={theme}>{children}</ThemeProvider>;
}

/** Applies a theme choice, and only then shows its children and drops the splash screen. */
export function Themed({ choice, children }: { choice: ThemeChoice; children: ReactNode }) {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = choice === "system" ? systemScheme : choice;
  const [isApplied, setIsApplied] = useState(false);

  useLayoutEffect(() => {
    UnistylesRuntime.setAdaptiveThemes(choice === "system");
    if (choice !== "system") UnistylesRuntime.setTheme(choice);
    noteThemeChoice(choice);
    // oxlint-disable-next-line react/set-state-in-effect -- a view mounted sooner keeps the old colors
    setIsApplied(true);
  }, [choice]);
  useEffect(() => paintWindow(THEMES[scheme].colors.canvas), [scheme]);

  const barContent = scheme === "dark" ? "light" : "dark";
  return (
    <SchemeContext value={scheme}>
      <StatusBar style={barContent} />
      <NavigationBar style={barContent} />
      {isApplied && <NavigatorTheme>{children}</NavigatorTheme>}
    </SchemeContext>
  );
}
