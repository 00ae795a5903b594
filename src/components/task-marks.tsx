import Calendar from "lucide-react-native/icons/calendar";
import ClockAlert from "lucide-react-native/icons/clock-alert";
import { memo } from "react";
import { View } from "react-native";
import { readableTextOn } from "@/domain/colors";
import { PRIORITY_LABELS } from "@/domain/labels";
import { COMPLEXITIES, type Priority } from "@/domain/schema";
import type { TypeDraft } from "@/domain/task-types";
import { plainStyles } from "@/styles/plain-styles";
import { RADIUS, SPACE } from "@/styles/tokens";
import type { TextSize } from "@/styles/typography";
import { PRIORITY_ICONS } from "./task-icons";
import { Icon } from "./ui/icon";
import { Text } from "./ui/text";

/** The colored left edge of a clipped, rounded box. */
export function Stripe({ color }: { color: string }) {
  return <View style={[useStyles().stripe, { backgroundColor: color }]} />;
}

export const TypeBadge = memo(function TypeBadge({ name, color }: TypeDraft) {
  const paint = { backgroundColor: color, color: readableTextOn(color) };
  return (
    <Text size="caption" weight="medium" numberOfLines={1} style={[useStyles().badge, paint]}>
      {name}
    </Text>
  );
});

interface PriorityProps {
  priority: Priority;
  size?: TextSize;
  isQuiet?: boolean;
  isIconOnly?: boolean;
}

export const PriorityMark = memo(function PriorityMark(props: PriorityProps) {
  const { priority, size = "caption", isQuiet, isIconOnly } = props;
  const tone = isQuiet ? "soft" : PRIORITY_ICONS[priority].tone;
  return (
    <View style={useStyles().mark}>
      <Icon glyph={PRIORITY_ICONS[priority].glyph} tone={tone} size={14} />
      {!isIconOnly && (
        <Text size={size} tone={tone}>
          {PRIORITY_LABELS[priority]}
        </Text>
      )}
    </View>
  );
});

export const ComplexityDots = memo(function ComplexityDots({
  count,
  hasPill = false,
}: {
  count: number;
  hasPill?: boolean;
}) {
  const styles = useStyles();
  return (
    <View testID="complexity" style={[styles.mark, hasPill && styles.pill]}>
      {COMPLEXITIES.slice(0, count).map((dot) => (
        <View key={dot} style={styles.dot} />
      ))}
    </View>
  );
});

const DUE_LOOKS = {
  overdue: { glyph: ClockAlert, tone: "critical", weight: "medium" },
  today: { glyph: Calendar, tone: "ink", weight: "medium" },
  other: { glyph: Calendar, tone: "soft", weight: "regular" },
} as const;

export const DueMark = memo(function DueMark({
  label,
  urgency,
}: {
  label: string;
  urgency: keyof typeof DUE_LOOKS;
}) {
  const { glyph, tone, weight } = DUE_LOOKS[urgency];
  return (
    <View style={useStyles().mark}>
      <Icon glyph={glyph} tone={tone} size={14} />
      <Text size="caption" tone={tone} weight={weight}>
        {label}
      </Text>
    </View>
  );
});

const useStyles = plainStyles((colors) => ({
  stripe: { position: "absolute", top: 0, bottom: 0, left: 0, width: 4 },
  badge: {
    overflow: "hidden",
    paddingVertical: 2,
    paddingHorizontal: 7,
    borderRadius: RADIUS.badge,
  },
  mark: { flexDirection: "row", alignItems: "center", gap: 3, flexShrink: 1 },
  pill: {
    paddingVertical: 5,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.lane,
  },
  dot: { width: 5, height: 5, borderRadius: RADIUS.round, backgroundColor: colors.soft },
}));
