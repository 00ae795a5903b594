import Constants from "expo-constants";
import { router } from "expo-router";
import Moon from "lucide-react-native/icons/moon";
import Smartphone from "lucide-react-native/icons/smartphone";
import Sun from "lucide-react-native/icons/sun";
import Tags from "lucide-react-native/icons/tags";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Logo } from "@/components/logo";
import { Screen, ScreenBody, TitleBar } from "@/components/screen";
import { Group, Panel } from "@/components/ui/group";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { TilePicker } from "@/components/ui/tile-picker";
import { THEME_CHOICES } from "@/domain/schema";
import { useActions, useBoard } from "@/stores/board-context";
import { SPACE } from "@/styles/tokens";
import { FileSections, StartOverSection } from "./data-sections";

const THEME_OPTIONS = {
  light: { label: "Light", glyph: Sun },
  dark: { label: "Dark", glyph: Moon },
  system: { label: "System", glyph: Smartphone },
};

function ThemeSection() {
  const actions = useActions();
  return (
    <TilePicker
      label="Theme"
      options={THEME_CHOICES}
      value={useBoard((board) => board.settings.theme)}
      onChange={(theme) => void actions.changeSettings({ theme })}
      labelOf={(theme) => THEME_OPTIONS[theme].label}
      renderMark={(theme) => <Icon glyph={THEME_OPTIONS[theme].glyph} tone="ink" size={16} />}
      markPlace="before"
      minTileWidth={84}
    />
  );
}

function AboutSection() {
  return (
    <Section label="About">
      <Panel>
        <View style={styles.identity}>
          <Logo size={24} />
          <Text weight="medium" grow>
            Fourlane
          </Text>
          <Text tone="soft">{Constants.expoConfig?.version}</Text>
        </View>
        <Text tone="soft">
          Fourlane collects nothing. Your tasks stay on this device, and backups go only where you
          send them.
        </Text>
      </Panel>
    </Section>
  );
}

export function SettingsScreen() {
  return (
    <Screen isTab>
      <TitleBar title="Settings" />
      <ScreenBody>
        <ThemeSection />
        <Section label="Board">
          <Group>
            <Row
              label="Manage types"
              leading={<Icon glyph={Tags} />}
              opens
              onPress={() => router.navigate("/types")}
            />
          </Group>
        </Section>
        <FileSections />
        <StartOverSection />
        <AboutSection />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
});
