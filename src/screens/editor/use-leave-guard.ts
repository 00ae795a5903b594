import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useEffectEvent, useState } from "react";
import { Keyboard } from "react-native";
import { leaveScreen } from "@/components/screen";
import { askBeforeUnload, interceptBack } from "@/platform/page-exit";

interface Exit {
  go: () => void;
  isApproved: boolean;
}

/** Holds back every way out of a screen with unsaved changes until the user has answered. */
export function useLeaveGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const [exit, setExit] = useState<Exit | null>(null);
  const isGuarding = hasChanges && !exit?.isApproved;

  function ask(go: () => void): void {
    Keyboard.dismiss();
    setExit({ go, isApproved: !hasChanges });
  }

  usePreventRemove(isGuarding, ({ data }) => ask(() => navigation.dispatch(data.action)));
  const onBack = useEffectEvent(() => ask(leaveScreen));
  useEffect(() => {
    if (!isGuarding) return undefined;
    return interceptBack(() => onBack(), ["/editor", "/types"]);
  }, [isGuarding]);
  useEffect(() => (isGuarding ? askBeforeUnload() : undefined), [isGuarding]);
  // In an effect, so that the guard is down before the navigator is asked again.
  useEffect(() => {
    if (exit?.isApproved) exit.go();
  }, [exit]);

  return {
    isGuarding,
    isAsking: exit?.isApproved === false,
    ask,
    stay: () => setExit(null),
    discard: () => setExit(exit && { ...exit, isApproved: true }),
    leave: (go: () => void) => setExit({ go, isApproved: true }),
  };
}
