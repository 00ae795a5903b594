import { router } from "expo-router";
import CalendarGlyph from "lucide-react-native/icons/calendar";
import { useState } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { Chip } from "@/components/ui/chip";
import { ColorDot } from "@/components/ui/color-dot";
import { Icon } from "@/components/ui/icon";
import { RadioGroup } from "@/components/ui/radio-group";
import { Section } from "@/components/ui/section";
import { SheetPage } from "@/components/ui/sheet/page";
import { Sheet } from "@/components/ui/sheet/sheet";
import { Tappable } from "@/components/ui/tappable";
import { Text } from "@/components/ui/text";
import { shortDayLabel } from "@/domain/date-labels";
import { dayAfter } from "@/domain/days";
import { useToday } from "@/hooks/use-today";
import { useBoard } from "@/stores/board-context";
import { RADIUS, SPACE } from "@/styles/tokens";
import { Calendar } from "./calendar";

interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function TypeField({ value, onChange }: FieldProps<string>) {
  const types = useBoard((board) => board.types);
  const manage = (
    <Tappable role="button" onPress={() => router.navigate("/types")} style={styles.manage}>
      <Text size="caption" weight="medium" tone="brand">
        Manage types
      </Text>
    </Tappable>
  );
  return (
    <Section label="Type" aside={manage}>
      <RadioGroup label="Type" style={styles.chips}>
        {types.map(({ id, name, color }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            leading={<ColorDot color={color} />}
            isChosen={id === value}
            onPress={() => onChange(id)}
          />
        ))}
      </RadioGroup>
    </Section>
  );
}

export function DueDateField({ value, onChange }: FieldProps<string | null>) {
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);
  const shortcuts = [null, today, dayAfter(today)];
  const isOtherDay = !shortcuts.includes(value);
  const labelOf = (day: string | null) => (day === null ? "None" : shortDayLabel(day, today));

  return (
    <Section label="Due date">
      <RadioGroup label="Due date" style={styles.chips}>
        {shortcuts.map((day) => (
          <Chip
            key={day}
            role="radio"
            label={labelOf(day)}
            isChosen={day === value}
            onPress={() => onChange(day)}
          />
        ))}
        <Chip
          role="button"
          label={isOtherDay ? labelOf(value) : "Pick a date"}
          aria-label={isOtherDay ? `Pick a date, now ${labelOf(value)}` : "Pick a date"}
          leading={<Icon glyph={CalendarGlyph} tone="ink" size={16} />}
          isChosen={isOtherDay}
          onPress={() => {
            Keyboard.dismiss();
            setIsPicking(true);
          }}
        />
      </RadioGroup>
      <Sheet onDismiss={() => setIsPicking(false)}>
        {isPicking && (
          <SheetPage title="Due date">
            <Calendar
              value={value}
              today={today}
              onPick={(day) => {
                setIsPicking(false);
                onChange(day);
              }}
            />
          </SheetPage>
        )}
      </Sheet>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.xs, marginVertical: -SPACE.xs },
  // A full touch target that takes no more room than its one line.
  manage: {
    paddingTop: 22,
    marginTop: -22,
    padding: SPACE.xs,
    margin: -SPACE.xs,
    borderRadius: RADIUS.badge,
  },
});
