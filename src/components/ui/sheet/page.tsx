import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { Button, ButtonPair, type ButtonProps } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { SKIPPED_BY_TAB } from "@/platform/assistive";
import { SPACE } from "@/styles/tokens";

export const SHEET_TITLE_ID = "sheet-title";

interface PageProps {
  title: string;
  message?: string;
  children?: ReactNode;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
}

export function SheetPage({ title, message, children, footer }: PageProps) {
  // A page that fits leaves swipes to the sheet, which they close.
  const [height, setHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const overflows = height > 0 && contentHeight > height + 1;
  return (
    <>
      <ScrollView
        scrollEnabled={overflows}
        tabIndex={overflows ? 0 : undefined}
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_, measured) => setContentHeight(measured)}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.block}
      >
        <View id="sheet-heading" {...SKIPPED_BY_TAB} style={styles.heading}>
          <Text
            id={SHEET_TITLE_ID}
            role="heading"
            aria-level={2}
            size="title"
            weight="semibold"
            numberOfLines={3}
          >
            {title}
          </Text>
          {message !== undefined && <Text tone="soft">{message}</Text>}
        </View>
        {children}
      </ScrollView>
      {footer !== undefined && <View style={styles.block}>{footer}</View>}
    </>
  );
}

interface ConfirmProps extends Omit<PageProps, "footer"> {
  confirm: ButtonProps;
  cancelLabel?: string;
  onCancel: () => void;
}

export function ConfirmPage({ confirm, cancelLabel = "Cancel", onCancel, ...page }: ConfirmProps) {
  const footer = (
    <ButtonPair>
      <Button label={cancelLabel} onPress={onCancel} />
      <Button kind="danger" ignoresDoubleTap testID="confirm" {...confirm} />
    </ButtonPair>
  );
  return <SheetPage {...page} footer={footer} />;
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  block: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xxs,
    paddingBottom: SPACE.lg,
  },
  heading: { gap: 2 },
});
