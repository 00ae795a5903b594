import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from "react";
import { Modal, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SheetToasts } from "@/components/ui/toasts";
import { useViewport } from "@/hooks/use-viewport";
import { rememberFocus } from "@/platform/assistive";
import { interceptBack } from "@/platform/page-exit";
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
  // A rotation must not swap the frame, which would empty a form inside it.
  const [isCard, setIsCard] = useState(isWide);
  if (!lastPage && isCard !== isWide) setIsCard(isWide);
  const page = children || (isCard ? null : lastPage);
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

  const isOpen = Boolean(children);
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => (isOpen ? interceptBack(() => dismiss()) : undefined), [isOpen]);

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
          {isCard ? (
            <DialogFrame anchor={isWide ? anchor : undefined} onDismiss={onDismiss}>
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
