import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { memo } from "react";
import { EasingView } from "@/components/ui/easing-view";
import { Icon } from "@/components/ui/icon";
import { Tappable } from "@/components/ui/tappable";
import { useEasing } from "@/styles/motion";
import { plainStyles } from "@/styles/plain-styles";
import { FLOATING_SHADOW } from "@/styles/themes";
import { RADIUS, SPACE } from "@/styles/tokens";
import { useDragState } from "./controls";
import { ADD_BUTTON_SIZE } from "./drag/geometry";
import { heldDrag } from "./drag/state";

const CORNER = { position: "absolute", right: SPACE.lg, bottom: SPACE.lg } as const;

const Face = memo(function Face() {
  const styles = useStyles();
  return (
    <Tappable
      role="button"
      aria-label="Add task"
      onPress={() => router.navigate("/editor")}
      style={styles.button}
    >
      <Icon glyph={Plus} tone="onBrand" size={26} />
    </Tappable>
  );
});

/** A phone's + button, which steps aside during a drag. */
export function AddButton() {
  const isHidden = useDragState((state) => heldDrag(state) !== null);
  return (
    <EasingView
      pointerEvents={isHidden ? "none" : "auto"}
      style={[CORNER, { opacity: isHidden ? 0 : 1 }, useEasing("fade")]}
    >
      <Face />
    </EasingView>
  );
}

const useStyles = plainStyles((colors) => ({
  button: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.column,
    backgroundColor: colors.brand,
    boxShadow: FLOATING_SHADOW,
  },
}));
