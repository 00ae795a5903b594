import BottomSheet, { BottomSheetView } from "@gorhom/bottom-sheet";
import {
  memo,
  useEffect,
  useEffectEvent,
  useReducer,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from "react";
import { StyleSheet, View } from "react-native";
import { useAnimatedStyle, useSharedValue, type SharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AnimatedView } from "@/components/ui/animated-view";
import { useViewport } from "@/hooks/use-viewport";
import { DURATION, easeOut } from "@/styles/motion";
import { plainStyles } from "@/styles/plain-styles";
import { RADIUS, SPACE } from "@/styles/tokens";
import { Backdrop } from "./backdrop";

interface Props {
  isLeaving: boolean;
  onDismiss: () => void;
  onLeft: () => void;
  children: ReactNode;
}

const SLIDE = { duration: DURATION.settle, easing: easeOut };

interface DrawerProps {
  ref: Ref<BottomSheet>;
  /** From -1, closed, to 0, open. */
  openness: SharedValue<number>;
  roomHeight: number;
  onClose: () => void;
  children: ReactNode;
}

/** Costly to render, so sliding away does not render it again. */
const Drawer = memo(function Drawer({ ref, openness, roomHeight, onClose, children }: DrawerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bounds = {
    maxHeight: roomHeight - insets.top - SPACE.xl,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <BottomSheet
      ref={ref}
      animatedIndex={openness}
      animationConfigs={SLIDE}
      enablePanDownToClose
      enableOverDrag={false}
      activeOffsetY={SPACE.md}
      onClose={onClose}
      handleComponent={null}
      backgroundComponent={null}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetView>
        <View style={[styles.drawer, bounds]}>
          <View style={styles.handle} />
          {children}
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
});

export function DrawerFrame({ isLeaving, onDismiss, onLeft, children }: Props) {
  const styles = useStyles();
  const [height, setHeight] = useState(useViewport().height);
  const drawer = useRef<BottomSheet>(null);
  const openness = useSharedValue(-1);
  const fade = useAnimatedStyle(() => ({ opacity: openness.get() + 1 }));

  const [closings, countClosing] = useReducer((count) => count + 1, 0);
  const reportSwipedAway = useEffectEvent(() => isLeaving || onDismiss());
  useEffect(() => {
    if (closings > 0) reportSwipedAway();
  }, [closings]);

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

  return (
    <View
      inert={isLeaving}
      pointerEvents={isLeaving ? "none" : "auto"}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={styles.area}
    >
      <AnimatedView style={[StyleSheet.absoluteFill, fade]}>
        <Backdrop onTap={onDismiss} />
      </AnimatedView>
      <Drawer ref={drawer} openness={openness} roomHeight={height} onClose={countClosing}>
        {children}
      </Drawer>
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
