import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import ChartColumn from "lucide-react-native/icons/chart-column";
import Settings from "lucide-react-native/icons/settings";
import SquareKanban from "lucide-react-native/icons/square-kanban";
import { View } from "react-native";
import { Coverable } from "@/components/screen";
import { Icon } from "@/components/ui/icon";
import { Tappable } from "@/components/ui/tappable";
import { Text } from "@/components/ui/text";
import { useViewport } from "@/hooks/use-viewport";
import { plainStyles } from "@/styles/plain-styles";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/styles/tokens";

const TABS = [
  { route: "index", label: "Board", glyph: SquareKanban },
  { route: "statistics", label: "Statistics", glyph: ChartColumn },
  { route: "settings", label: "Settings", glyph: Settings },
];

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { isShort } = useViewport();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View collapsable={false} role="tablist" aria-label="Screens" style={styles.tabs}>
        {TABS.map(({ route, label, glyph }) => {
          const isOpen = state.routes[state.index]?.name === route;
          const tone = isOpen ? "brand" : "soft";
          return (
            <Tappable
              key={route}
              testID={`tab-${label.toLowerCase()}`}
              role="tab"
              aria-selected={isOpen}
              onPress={() => navigation.navigate(route)}
              style={[styles.tab, isShort && styles.flatTab]}
            >
              <Icon glyph={glyph} tone={tone} size={22} />
              <Text
                size="caption"
                weight={isOpen ? "medium" : "regular"}
                tone={tone}
                numberOfLines={1}
              >
                {label}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabScreens() {
  return (
    <Coverable>
      <Tabs tabBar={renderTabBar} screenOptions={{ headerShown: false }} />
    </Coverable>
  );
}

const useStyles = plainStyles((colors) => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.canvas,
  },
  tabs: { flexDirection: "row", alignSelf: "center", width: "100%", maxWidth: 480 },
  tab: {
    flexGrow: 1,
    minWidth: "28%",
    minHeight: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    rowGap: 3,
    columnGap: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  flatTab: { flexDirection: "row", paddingVertical: 0 },
}));
