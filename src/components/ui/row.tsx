import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useViewport } from "@/hooks/use-viewport";
import { SPACE } from "@/styles/tokens";
import { Icon } from "./icon";
import { Spinner } from "./spinner";
import { Tappable } from "./tappable";
import { Text } from "./text";

interface Props {
  label: string;
  onPress: () => void;
  leading: ReactNode;
  role?: "button" | "radio" | "checkbox";
  hint?: string;
  value?: string;
  isChosen?: boolean;
  isBusy?: boolean;
  /** Shows a chevron: the row opens something. */
  opens?: boolean;
}

export function Row(props: Props) {
  const { label, onPress, leading, role = "button", hint, value, isChosen, isBusy, opens } = props;
  const { hasLargeText } = useViewport();
  const valueText = value !== undefined && <Text tone="soft">{value}</Text>;
  return (
    <Tappable
      role={role}
      {...(role === "button"
        ? { "aria-current": isChosen, accessibilityState: { selected: isChosen } }
        : { "aria-checked": isChosen })}
      aria-label={[label, hint, value].filter(Boolean).join(" ")}
      aria-busy={isBusy}
      onPress={onPress}
      ignoresDoubleTap={role === "button"}
      style={styles.row}
    >
      <View style={styles.leading}>{leading}</View>
      <View style={styles.words}>
        <Text size="lead">{label}</Text>
        {hint !== undefined && (
          <Text size="caption" tone="soft">
            {hint}
          </Text>
        )}
        {hasLargeText && valueText}
      </View>
      {!hasLargeText && valueText}
      {role === "checkbox" ? (
        <Icon glyph={isChosen ? SquareCheck : Square} tone={isChosen ? "brand" : "edge"} />
      ) : (
        isChosen && <Icon glyph={Check} tone="brand" size={18} />
      )}
      {isBusy ? <Spinner /> : opens && <Icon glyph={ChevronRight} size={16} />}
    </Tappable>
  );
}

/** A label and its value, to read only. */
export function FactRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View accessible style={[styles.row, styles.fact]}>
      <Text tone="soft">{label}</Text>
      <View style={styles.factValue}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    columnGap: SPACE.md,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
  leading: { width: 20, alignItems: "center" },
  words: { flex: 1 },
  fact: {
    minHeight: 44,
    flexWrap: "wrap",
    alignContent: "center",
    justifyContent: "space-between",
  },
  factValue: { flexDirection: "row", alignItems: "center", gap: SPACE.sm, flexShrink: 1 },
});
