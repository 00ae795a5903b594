import { router } from "expo-router";
import Moon from "lucide-react-native/icons/moon";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import Sun from "lucide-react-native/icons/sun";
import X from "lucide-react-native/icons/x";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Logo } from "@/components/logo";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useViewport } from "@/hooks/use-viewport";
import { useActions } from "@/stores/board-context";
import { setQuery, useBoardView } from "@/stores/board-view";
import { useScheme } from "@/styles/scheme";
import { SPACE } from "@/styles/tokens";
import { SearchField } from "./search-field";
import { SortButton } from "./sort-button";

/** Below this width, at the normal text size, the name and a sort's label do not both fit. */
const ROOMY_WIDTH = 360;
const NAME_FITS_WIDTH = 180;
const SEARCH_SHARES_WIDTH = 600;

function ThemeToggle() {
  const actions = useActions();
  const isDark = useScheme() === "dark";
  return (
    <IconButton
      label="Toggle theme"
      ignoresDoubleTap
      glyph={isDark ? Sun : Moon}
      onPress={() => void actions.changeSettings({ theme: isDark ? "light" : "dark" })}
    />
  );
}

/** On a short screen, `folded` takes the place of the app's name. */
export const TopBar = memo(function TopBar({ folded }: { folded: ReactNode }) {
  const { width, textScale, isWide } = useViewport();
  const isSearching = useBoardView((view) => view.query !== null);
  const hasName = !folded && (isWide || !isSearching) && width >= NAME_FITS_WIDTH * textScale;
  return (
    <View style={styles.bar}>
      <View style={styles.start}>
        <View role="heading" aria-level={1} aria-label="Fourlane" accessible style={styles.brand}>
          <Logo />
          {hasName && (
            <Text size="title" weight="semibold" numberOfLines={1}>
              Fourlane
            </Text>
          )}
        </View>
        {(!isSearching || width >= SEARCH_SHARES_WIDTH * textScale) && folded}
        {isSearching && <SearchField />}
      </View>
      <IconButton
        label={isSearching ? "Close search" : "Search"}
        glyph={isSearching ? X : Search}
        onPress={() => setQuery(isSearching ? null : "")}
      />
      <SortButton isTight={!hasName || width < ROOMY_WIDTH * textScale} />
      <ThemeToggle />
      {isWide && (
        <Button
          kind="primary"
          label="Add task"
          glyph={Plus}
          onPress={() => router.navigate("/editor")}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: { narrow: SPACE.xs, wide: SPACE.sm },
    paddingBottom: SPACE.xxs,
    paddingLeft: SPACE.lg,
    paddingRight: { narrow: SPACE.xs, wide: SPACE.lg },
  },
  start: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACE.md },
  brand: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
});
