import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { parseISO } from "date-fns/parseISO";
import { startOfMonth } from "date-fns/startOfMonth";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { Tappable } from "@/components/ui/tappable";
import { Text } from "@/components/ui/text";
import { fullDayLabel, monthLabel, weekdayInitial } from "@/domain/date-labels";
import { dayOf } from "@/domain/days";
import { firstWeekday } from "@/platform/first-weekday";
import { plainStyles } from "@/styles/plain-styles";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/styles/tokens";

/** Always six weeks, so the sheet keeps its height from month to month. */
function weeksAround(month: Date): string[][] {
  const lead = (month.getDay() - firstWeekday() + 7) % 7;
  return Array.from({ length: 6 }, (_, week) =>
    Array.from({ length: 7 }, (__, weekday) => dayOf(addDays(month, week * 7 + weekday - lead))),
  );
}

interface Props {
  value: string | null;
  today: string;
  onPick: (day: string) => void;
}

export function Calendar({ value, today, onPick }: Props) {
  const styles = useStyles();
  const [month, setMonth] = useState(() => startOfMonth(parseISO(value ?? today)));
  const weeks = weeksAround(month);
  const isInMonth = (day: string) => day.startsWith(dayOf(month).slice(0, -2));

  function cellFor(day: string) {
    const tone = isInMonth(day) ? "ink" : "soft";
    return (
      <Tappable
        key={day}
        role="button"
        aria-label={`${fullDayLabel(day)}${day === value ? ", chosen" : ""}`}
        onPress={() => onPick(day)}
        style={[styles.cell, day === today && styles.today, day === value && styles.chosen]}
      >
        <Text
          tone={day === value ? "onBrand" : tone}
          weight={day === today ? "semibold" : "regular"}
        >
          {Number(day.slice(-2))}
        </Text>
      </Tappable>
    );
  }

  return (
    <View>
      <View style={styles.week}>
        <Text aria-live="polite" size="lead" weight="medium" grow>
          {monthLabel(dayOf(month))}
        </Text>
        <IconButton
          label="Previous month"
          glyph={ChevronLeft}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          label="Next month"
          glyph={ChevronRight}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={[styles.week, styles.initials]}>
        {weeks[0]?.map((day) => (
          <Text key={day} size="caption" tone="soft" align="center" grow>
            {weekdayInitial(day)}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map(cellFor)}
        </View>
      ))}
    </View>
  );
}

const useStyles = plainStyles((colors) => ({
  week: { flexDirection: "row", alignItems: "center" },
  initials: { paddingVertical: SPACE.sm },
  cell: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
  },
  today: { backgroundColor: colors.tint },
  chosen: { backgroundColor: colors.brand },
}));
