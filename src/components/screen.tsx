import { router, useIsFocused } from "expo-router";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { useLayoutEffect, useRef, type ReactNode, type Ref } from "react";
import { View, type ViewProps } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useViewport } from "@/hooks/use-viewport";
import { rememberFocus } from "@/platform/assistive";
import { plainStyles } from "@/styles/plain-styles";
import { COVERED_STYLE } from "@/styles/stacking";
import { READING_WIDTH, SPACE } from "@/styles/tokens";
import { IconButton } from "./ui/icon-button";
import { Text } from "./ui/text";
import { ScreenToasts } from "./ui/toasts";

interface ScreenProps {
  /** A tab's screen ends at the tab bar, which keeps it clear of the home bar. */
  isTab?: boolean;
  /** False where an earlier change's Undo would mislead. Problems always show. */
  hasNotices?: boolean;
  /** The width that toasts leave free for a floating button. */
  toastClearance?: number;
  children: ReactNode;
}

/** When a pushed screen closes, focus goes back to the control that opened it. */
function useFocusReturn(isFocused: boolean): void {
  const restore = useRef<(() => void) | null>(null);
  useLayoutEffect(() => {
    if (isFocused) restore.current?.();
    else restore.current = rememberFocus();
  }, [isFocused]);
}

/** Takes its content out of sight and out of the Tab order while another screen lies over it. */
export function Coverable({ style, ...rest }: ViewProps) {
  const isFocused = useIsFocused();
  return <View style={[useStyles().fill, style, !isFocused && COVERED_STYLE]} {...rest} />;
}

export function Screen({
  isTab = false,
  hasNotices = true,
  toastClearance = 0,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  useFocusReturn(isFocused);
  return (
    <Coverable
      role="main"
      style={[styles.canvas, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={styles.fill}>
        {children}
        {isFocused && (
          <ScreenToasts
            hasNotices={hasNotices}
            bottom={isTab ? 0 : bottom}
            right={toastClearance}
          />
        )}
      </View>
    </Coverable>
  );
}

/** A screen that was opened by its address has nothing behind it but the board. */
export function leaveScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function BackButton() {
  return <IconButton label="Back" glyph={ArrowLeft} onPress={leaveScreen} />;
}

interface TitleBarProps {
  title: string;
  isCentered?: boolean;
  leading?: ReactNode;
  action?: ReactNode;
}

export function TitleBar({ title, isCentered = false, leading, action }: TitleBarProps) {
  const { hasLargeText } = useViewport();
  const styles = useStyles();
  return (
    <View style={styles.titleBar}>
      {leading !== undefined && <View style={styles.leading}>{leading}</View>}
      <Text
        role="heading"
        aria-level={1}
        size={action && hasLargeText ? "body" : "title"}
        weight="semibold"
        align={isCentered ? "center" : "left"}
        grow
      >
        {title}
      </Text>
      {action}
    </View>
  );
}

interface BodyProps {
  ground?: "lane" | "canvas";
  ref?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** A screen's scrolling content, centred at reading width and kept clear of the keyboard. */
export function ScreenBody({ ground = "lane", ref, children }: BodyProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      ref={ref}
      tabIndex={0}
      bottomOffset={2 * SPACE.xl}
      keyboardShouldPersistTaps="handled"
      style={[styles.fill, styles[ground]]}
    >
      <View style={[styles.content, { paddingBottom: bottom + SPACE.xl }]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = plainStyles((colors) => ({
  fill: { flex: 1 },
  titleBar: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xxs,
    paddingVertical: SPACE.xxs,
    paddingHorizontal: SPACE.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  leading: { marginLeft: -SPACE.md },
  lane: { backgroundColor: colors.lane },
  canvas: { backgroundColor: colors.canvas },
  content: {
    width: "100%",
    maxWidth: READING_WIDTH,
    alignSelf: "center",
    gap: SPACE.lg,
    padding: SPACE.lg,
  },
}));
