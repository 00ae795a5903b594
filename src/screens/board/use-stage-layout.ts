import { useCallback, useMemo, useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useViewport } from "@/hooks/use-viewport";
import { stageLayout } from "./drag/geometry";

/** Near enough for the first paint, which does not wait for a measurement. */
const USUAL = { top: 140, headerHeight: 60, heightOfTheRest: 200 };

export function useStageLayout() {
  const viewport = useViewport();
  const insets = useSafeAreaInsets();
  const [top, setTop] = useState(USUAL.top);
  const [height, setHeight] = useState(viewport.height - USUAL.heightOfTheRest);
  const [headerHeight, setHeaderHeight] = useState(USUAL.headerHeight);

  const width = viewport.width - insets.left - insets.right;
  const isPaged = !viewport.isWide;
  const layout = useMemo(
    () => stageLayout({ width, height, headerHeight, isPaged }),
    [width, height, headerHeight, isPaged],
  );

  const onStageLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    setTop(nativeEvent.layout.y);
    setHeight(nativeEvent.layout.height);
  }, []);
  const onHeaderLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    setHeaderHeight(nativeEvent.layout.height);
  }, []);

  return {
    layout,
    top,
    corner: { x: insets.left, y: insets.top + top },
    onStageLayout,
    onHeaderLayout,
  };
}
