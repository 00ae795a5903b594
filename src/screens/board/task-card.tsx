import { router } from "expo-router";
import { memo, useEffect, useRef, useState, type KeyboardEvent, type MouseEvent } from "react";
import { Pressable, type AccessibilityActionEvent, type View } from "react-native";
import { useStore } from "zustand";
import { noteTap } from "@/components/ui/double-tap";
import { byStatus } from "@/domain/board";
import { STATUS_LABELS } from "@/domain/labels";
import { STATUSES, type Task } from "@/domain/schema";
import { moveFocusTo, SKIPPED_BY_TAB } from "@/platform/assistive";
import { plainStyles } from "@/styles/plain-styles";
import { RADIUS, TOUCH_TARGET } from "@/styles/tokens";
import { CardFace, useCardStyles } from "./card-face";
import { useControls } from "./controls";
import { ROW_GAP } from "./drag/geometry";
import { ARROWS } from "./drag/key-steering";
import { spotOf } from "./showing";

const SPOKEN_ACTIONS = byStatus((own) => [
  { name: "up", label: "Move up" },
  { name: "down", label: "Move down" },
  ...STATUSES.filter((status) => status !== own).map((status) => ({
    name: status,
    label: `Move to ${STATUS_LABELS[status]}`,
  })),
]);

/** A card in its list: it opens on a press, and answers keys and screen reader actions. */
export const TaskCard = memo(function TaskCard({
  task,
  isTabStop,
}: {
  task: Task;
  isTabStop: boolean;
}) {
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const { keys, focus, commands, openMenu } = useControls();

  const card = useRef<View>(null);
  const isWanted = useStore(focus.store, ({ wanted }) => wanted === task);
  useEffect(() => {
    if (!isWanted || !card.current) return;
    moveFocusTo(card.current);
    focus.store.setState({ wanted: undefined });
  }, [isWanted, focus]);

  const [hasFocus, setHasFocus] = useState(false);
  const focusProps = {
    ...(!isTabStop && !hasFocus && SKIPPED_BY_TAB),
    onFocus: () => setHasFocus(true),
    onBlur() {
      setHasFocus(false);
      keys.abandon();
    },
  };

  function onKey(event: KeyboardEvent): void {
    const step = ARROWS[event.key];
    const spot = spotOf(commands.showing(), task.id);
    if (!spot || event.altKey || (!step && event.key !== " ")) return;
    event.preventDefault();
    event.stopPropagation();
    if (step) focus.walk(task, step);
    else keys.lift(spot);
  }

  function onRightClick(event: MouseEvent): void {
    event.preventDefault();
    openMenu(task);
  }

  function onSpokenAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const refocus = focus.keepNear(task);
    const status = STATUSES.find((each) => each === actionName);
    if (status) commands.move(task, { status });
    else commands.nudge(task, actionName === "up" ? -1 : 1);
    refocus();
  }

  return (
    <>
      <Pressable
        ref={card}
        testID={`card-${task.id}`}
        role="button"
        accessibilityActions={SPOKEN_ACTIONS[task.status]}
        onAccessibilityAction={onSpokenAction}
        onPress={(event) => {
          noteTap(event);
          router.navigate({ pathname: "/task", params: { id: task.id } });
        }}
        onKeyDownCapture={onKey}
        onContextMenu={onRightClick}
        style={({ hovered, pressed }) => [
          cardStyles.card,
          hovered && styles.hovered,
          pressed && styles.pressed,
        ]}
        {...focusProps}
      >
        <CardFace task={task} />
      </Pressable>
      <Pressable
        role="button"
        aria-label="Task actions"
        onPress={(event) => {
          noteTap(event);
          openMenu(task);
        }}
        onContextMenu={onRightClick}
        style={({ hovered, pressed }) => [styles.more, (hovered || pressed) && styles.moreActive]}
        {...focusProps}
      />
    </>
  );
});

const useStyles = plainStyles((colors) => ({
  hovered: { borderColor: colors.edge },
  pressed: { borderColor: colors.edge, opacity: 0.85 },
  more: {
    position: "absolute",
    top: ROW_GAP,
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADIUS.control,
  },
  moreActive: { backgroundColor: colors.hover },
}));
