import X from "lucide-react-native/icons/x";
import { memo, useDeferredValue } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { dismissToast, useToasts, type Toast } from "@/stores/toasts";
import { plainStyles } from "@/styles/plain-styles";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/styles/tokens";
import { IconButton } from "./icon-button";
import { Tappable } from "./tappable";
import { Text } from "./text";

const ToastBar = memo(function ToastBar({ toast }: { toast: Toast }) {
  const styles = useStyles();
  const { message, action } = toast;
  const dismiss = () => dismissToast(toast);
  return (
    <View style={styles.bar}>
      <View style={styles.content}>
        <View style={styles.message}>
          <Text role="alert" tone="onToast">
            {message}
          </Text>
        </View>
        {action && (
          <Tappable
            role="button"
            style={styles.action}
            onPress={() => {
              dismiss();
              action.run();
            }}
          >
            <Text weight="semibold" tone="toastAction">
              {action.label}
            </Text>
          </Tappable>
        )}
      </View>
      <IconButton label="Dismiss" glyph={X} tone="onToast" size={16} onPress={dismiss} />
    </View>
  );
});

/** The toasts of a screen, kept clear of the keyboard and of whatever sits at its bottom and right. */
export function ScreenToasts({
  hasNotices,
  bottom,
  right,
}: {
  hasNotices: boolean;
  bottom: number;
  right: number;
}) {
  // The change that a notice tells of is drawn first.
  const notice = useDeferredValue(useToasts((toasts) => hasNotices && toasts.notice));
  const problem = useToasts((toasts) => (toasts.openSheets > 0 ? null : toasts.problem));
  if (!notice && !problem) return null;
  return (
    <KeyboardStickyView
      pointerEvents="box-none"
      offset={{ opened: bottom }}
      style={[STACK, { bottom: bottom + SPACE.lg, right: right + SPACE.md }]}
    >
      {problem && <ToastBar toast={problem} />}
      {notice && <ToastBar toast={notice} />}
    </KeyboardStickyView>
  );
}

export function SheetToasts({ top }: { top: number }) {
  const problem = useToasts((toasts) => toasts.problem);
  return (
    problem && (
      <View pointerEvents="box-none" style={[STACK, { top: top + SPACE.sm, right: SPACE.md }]}>
        <ToastBar toast={problem} />
      </View>
    )
  );
}

const STACK = {
  position: "absolute",
  left: SPACE.md,
  alignItems: "center",
  gap: SPACE.sm,
  paddingBottom: SPACE.xxs,
} as const;

const useStyles = plainStyles((colors) => ({
  bar: {
    width: "100%",
    maxWidth: 480,
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: 2,
    paddingLeft: SPACE.lg,
    borderRadius: RADIUS.control,
    backgroundColor: colors.toast,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.sm,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACE.sm },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: "100%",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.badge,
  },
}));
