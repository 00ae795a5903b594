import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { useFonts } from "expo-font";
import { preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { useStore } from "zustand";
import { deviceServices } from "@/platform/device-services";
import { teachControlsTheirKeys } from "@/platform/keys";
import { keepAppOffline } from "@/platform/offline";
import { createLauncher } from "@/stores/launcher";
import { ClosedApp } from "./closed-app";
import { OpenApp } from "./open-app";
import { Themed } from "./themed";
import { useToastTimers } from "./use-toast-timers";

void preventAutoHideAsync();

export function Root() {
  const [launcher] = useState(() => createLauncher(deviceServices));
  const phase = useStore(launcher.phase);
  const [hasFonts, fontError] = useFonts({ Inter_400Regular, Inter_500Medium, Inter_600SemiBold });

  useEffect(() => void launcher.start(), [launcher]);
  useEffect(() => teachControlsTheirKeys(), []);
  useEffect(() => keepAppOffline(), []);
  useToastTimers();

  if (phase.name === "loading" || !(hasFonts || fontError)) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        {phase.name === "open" ? (
          <OpenApp open={phase.open} />
        ) : (
          <Themed choice="system">
            <ClosedApp launcher={launcher} phase={phase} />
          </Themed>
        )}
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
