import type { KeyboardEvent, MouseEvent } from "react";

// Props that react-native-web adds. A phone ignores them.
declare module "react-native" {
  interface ViewProps {
    dataSet?: Record<string, string>;
    inert?: boolean;
    "aria-level"?: number;
    onContextMenu?: (event: MouseEvent) => void;
    onKeyDownCapture?: (event: KeyboardEvent) => void;
  }

  interface TextProps {
    "aria-level"?: number;
  }

  interface PressableStateCallbackType {
    hovered?: boolean;
  }
}
