import Check from "lucide-react-native/icons/check";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import { createContext, memo, use } from "react";
import { View } from "react-native";
import { ComplexityDots, DueMark, PriorityMark, Stripe, TypeBadge } from "@/components/task-marks";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { FIRST_LAUNCH_BOARD, resolveType } from "@/domain/board";
import { shortDayLabel } from "@/domain/date-labels";
import { isOverdue } from "@/domain/days";
import { spokenFacts } from "@/domain/labels";
import type { Task } from "@/domain/schema";
import { plainStyles } from "@/styles/plain-styles";
import { RADIUS, SPACE } from "@/styles/tokens";

/** What every card needs besides its task. */
export const CardContext = createContext({
  types: FIRST_LAUNCH_BOARD.types,
  today: "",
  isPaged: true,
  isNarrow: false,
});

function dueMark(task: Task, today: string) {
  if (task.dueDate === null) return null;
  const day = shortDayLabel(task.dueDate, today);
  if (isOverdue(task, today)) return <DueMark label={`Overdue · ${day}`} urgency="overdue" />;
  const isDueNow = task.dueDate === today && task.status !== "completed";
  return <DueMark label={day} urgency={isDueNow ? "today" : "other"} />;
}

const MoreMark = memo(function MoreMark() {
  return (
    <View style={useCardStyles().more}>
      <Icon glyph={EllipsisVertical} size={16} />
    </View>
  );
});

/** What a card shows, in its list and while it is held. */
export const CardFace = memo(function CardFace({ task }: { task: Task }) {
  const styles = useCardStyles();
  const { types, today, isPaged, isNarrow } = use(CardContext);
  const type = resolveType(types, task.typeId);
  const isCompleted = task.status === "completed";
  return (
    <>
      <Stripe color={task.color ?? type.color} />
      {isCompleted && (
        <View style={styles.check}>
          <Icon glyph={Check} tone="brand" size={16} />
        </View>
      )}
      <Text
        size={isPaged ? "lead" : "body"}
        weight="medium"
        tone={isCompleted ? "soft" : "ink"}
        numberOfLines={4}
        style={[styles.title, isCompleted && styles.checkedTitle]}
      >
        {task.title}
      </Text>
      <View
        collapsable={false}
        role="img"
        aria-label={spokenFacts(task, type.name, today)}
        style={styles.marks}
      >
        <TypeBadge name={type.name} color={type.color} />
        <PriorityMark priority={task.priority} isQuiet={isCompleted} isIconOnly={isNarrow} />
        <ComplexityDots count={task.complexity} hasPill />
        {dueMark(task, today)}
      </View>
      <MoreMark />
    </>
  );
});

export const useCardStyles = plainStyles((colors) => ({
  card: {
    overflow: "hidden",
    gap: SPACE.sm,
    paddingTop: 10,
    paddingBottom: SPACE.md,
    paddingLeft: 15,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  title: { paddingRight: 22 },
  checkedTitle: { paddingLeft: 20 },
  check: { position: "absolute", top: SPACE.md, left: 14 },
  more: { position: "absolute", top: SPACE.md, right: SPACE.xs },
  marks: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
  },
}));
