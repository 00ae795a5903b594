import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from "react";
import { Modal, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SheetToasts } from "@/components/ui/toasts";
import { useViewport } from "@/hooks/use-viewport";
import { rememberFocus } from "@/platform/assistive";
import { coverToasts } from "@/stores/toasts";
import { DialogFrame, type Anchor } from "./dialog-frame";
import { DrawerFrame } from "./drawer-frame";
import { SHEET_TITLE_ID } from "./page";

interface Props {
  /** The page to show, or nothing to close. One page may give way to another while it stays open. */
  children: ReactElement | null | false | undefined;
  /** The user asked to close it. */
  onDismiss: () => void;
  /** It has left the screen and given focus back. */
  onGone?: () => void;
  /** On a wide screen, opens beside this instead of in the middle. */
  anchor?: Anchor;
}

/** A bottom sheet on a narrow screen and a card on a wide one. */
export function Sheet({ children, onDismiss, onGone, anchor }: Props) {
  const { isWide } = useViewport();
  const insets = useSafeAreaInsets();

  // A drawer keeps its last page while it slides away; a card just goes.
  const [lastPage, setLastPage] = useState<ReactElement | null>(null);
  const page = children || (isWide ? null : lastPage);
  if (page !== lastPage) setLastPage(page);

  const isShowing = page !== null;
  // Noted before the page mounts, since a field in it may take focus at once.
  const restoreFocus = useMemo(() => (isShowing ? rememberFocus() : null), [isShowing]);
  const reportGone = useEffectEvent(() => onGone?.());
  useEffect(() => {
    if (!restoreFocus) return undefined;
    const uncover = coverToasts();
    return () => {
      uncover();
      restoreFocus();
      reportGone();
    };
  }, [restoreFocus]);

  if (!page) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      aria-labelledby={SHEET_TITLE_ID}
      onRequestClose={onDismiss}
    >
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          collapsable={false}
          onAccessibilityEscape={onDismiss}
          style={styles.fill}
        >
          {isWide ? (
            <DialogFrame anchor={anchor} onDismiss={onDismiss}>
              {page}
            </DialogFrame>
          ) : (
            <DrawerFrame
              isLeaving={!children}
              onDismiss={onDismiss}
              onLeft={() => setLastPage(null)}
            >
              {page}
            </DrawerFrame>
          )}
        </KeyboardAvoidingView>
        <SheetToasts top={insets.top} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
