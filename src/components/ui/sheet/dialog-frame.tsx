import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useViewport } from "@/hooks/use-viewport";
import { plainStyles } from "@/styles/plain-styles";
import { LIFTED_SHADOW } from "@/styles/themes";
import { RADIUS, SPACE } from "@/styles/tokens";
import { Backdrop } from "./backdrop";

/** The top edge of something on screen, in window coordinates. */
export interface Anchor {
  x: number;
  y: number;
  width: number;
}

interface Props {
  anchor?: Anchor;
  onDismiss: () => void;
  children: ReactNode;
}

const DIALOG_WIDTH = 440;
const MENU_WIDTH = 280;

function sideWithRoom(anchor: Anchor, windowWidth: number): number {
  const toTheRight = anchor.x + anchor.width + SPACE.sm;
  return toTheRight + MENU_WIDTH < windowWidth ? toTheRight : anchor.x - SPACE.sm - MENU_WIDTH;
}

export function DialogFrame({ anchor, onDismiss, children }: Props) {
  const styles = useStyles();
  const { width } = useViewport();
  const insets = useSafeAreaInsets();
  const margins = { paddingTop: insets.top + SPACE.lg, paddingBottom: insets.bottom + SPACE.lg };
  return (
    <View style={[styles.area, margins, !anchor && styles.centered]}>
      <Backdrop isClear={anchor !== undefined} onTap={onDismiss} />
      {anchor && (
        <View
          pointerEvents="none"
          style={[styles.spacer, { maxHeight: Math.max(0, anchor.y - margins.paddingTop) }]}
        />
      )}
      <View
        style={[styles.card, anchor && { width: MENU_WIDTH, left: sideWithRoom(anchor, width) }]}
      >
        {children}
      </View>
    </View>
  );
}

const useStyles = plainStyles((colors) => ({
  area: { flex: 1 },
  centered: { alignItems: "center", justifyContent: "center" },
  // Lowers the menu to its anchor, as far as the screen has room.
  spacer: { flex: 1 },
  card: {
    width: DIALOG_WIDTH,
    maxWidth: "94%",
    flexShrink: 1,
    paddingTop: SPACE.lg,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.sheet,
    boxShadow: LIFTED_SHADOW,
  },
}));
