import BottomSheet, { BottomSheetView } from "@gorhom/bottom-sheet";
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AnimatedView } from "@/components/ui/animated-view";
import { useViewport } from "@/hooks/use-viewport";
import { DURATION, EASE_OUT } from "@/styles/motion";
import { plainStyles } from "@/styles/plain-styles";
import { RADIUS, SPACE } from "@/styles/tokens";
import { Backdrop } from "./backdrop";

interface Props {
  isLeaving: boolean;
  onDismiss: () => void;
  onLeft: () => void;
  children: ReactNode;
}

const SLIDE = { duration: DURATION.settle, easing: EASE_OUT };

export function DrawerFrame({ isLeaving, onDismiss, onLeft, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(useViewport().height);
  const drawer = useRef<BottomSheet>(null);

  /** From -1, closed, to 0, open. */
  const openness = useSharedValue(-1);
  const fade = useAnimatedStyle(() => ({ opacity: openness.get() + 1 }));

  const reportLeft = useEffectEvent(onLeft);
  useEffect(() => {
    const sheet = drawer.current;
    if (!isLeaving) return undefined;
    sheet?.close();
    // A timer, since the sheet reports nothing if it is closed before it has opened.
    const timer = setTimeout(() => reportLeft(), SLIDE.duration);
    return () => {
      clearTimeout(timer);
      sheet?.expand();
    };
  }, [isLeaving]);

  const bounds = {
    maxHeight: height - insets.top - SPACE.xl,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={styles.area} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <AnimatedView style={[StyleSheet.absoluteFill, fade]}>
        <Backdrop onTap={onDismiss} />
      </AnimatedView>
      <BottomSheet
        ref={drawer}
        animatedIndex={openness}
        animationConfigs={SLIDE}
        enablePanDownToClose
        enableOverDrag={false}
        activeOffsetY={SPACE.md}
        onClose={onDismiss}
        handleComponent={null}
        backgroundComponent={null}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        <BottomSheetView>
          <View
            inert={isLeaving}
            pointerEvents={isLeaving ? "none" : "auto"}
            style={[styles.drawer, bounds]}
          >
            <View style={styles.handle} />
            {children}
          </View>
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}

const useStyles = plainStyles((colors) => ({
  area: { flex: 1 },
  drawer: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.sheet,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: SPACE.sm,
    marginBottom: SPACE.md,
    borderRadius: RADIUS.round,
    backgroundColor: colors.line,
  },
}));
