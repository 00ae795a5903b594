import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Panel } from "@/components/ui/group";
import { Section } from "@/components/ui/section";
import { ShareBar } from "@/components/ui/share-bar";
import { Text } from "@/components/ui/text";
import { percentOf, shareOf } from "@/domain/statistics";
import { countOf, formatCount } from "@/domain/text";
import { useViewport } from "@/hooks/use-viewport";
import type { Tone } from "@/styles/themes";
import { SPACE } from "@/styles/tokens";

export interface Bar {
  label: string;
  count: number;
  mark: ReactNode;
  paint: { tone: Tone } | { color: string };
}

// At the normal text size.
const LABEL_WIDTH = 80;
const DIGIT_WIDTH = 9.5;
const PERCENT_WIDTH = 34;
const LONGEST_INLINE_LABEL = 11;

export function Breakdown({ title, bars, total }: { title: string; bars: Bar[]; total: number }) {
  const { textScale, hasLargeText } = useViewport();
  const isStacked = hasLargeText || bars.some(({ label }) => label.length > LONGEST_INLINE_LABEL);
  const digits = Math.max(...bars.map(({ count }) => formatCount(count).length));
  const widthOf = (width: number) => ({ width: width * textScale, flexShrink: 0 });

  return (
    <Section label={title}>
      <Panel role="group" aria-label={title}>
        {bars.map(({ label, count, mark, paint }) => {
          const percent = `${percentOf(count, total)}%`;
          return (
            <View
              key={label}
              accessible
              role="img"
              aria-label={`${label}: ${countOf(count, "task")}, ${percent}`}
              style={!isStacked && styles.line}
            >
              <View style={styles.line}>
                <View style={styles.mark}>{mark}</View>
                <Text style={!isStacked && widthOf(LABEL_WIDTH)}>{label}</Text>
              </View>
              <View style={[styles.line, !isStacked && styles.rest]}>
                <View style={styles.rest}>
                  <ShareBar share={shareOf(count, total)} thickness={8} {...paint} />
                </View>
                <Text weight="medium" align="right" style={widthOf(digits * DIGIT_WIDTH)}>
                  {formatCount(count)}
                </Text>
                <Text size="caption" tone="soft" align="right" style={widthOf(PERCENT_WIDTH)}>
                  {percent}
                </Text>
              </View>
            </View>
          );
        })}
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  mark: { width: 18, alignItems: "center" },
  rest: { flex: 1 },
});
