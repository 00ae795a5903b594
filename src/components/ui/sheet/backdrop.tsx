import { StyleSheet, View } from "react-native";
import { usePalette } from "@/styles/palette";

/** Closes a sheet on a tap. It is no control, so focus skips it: Escape and Back do the same. */
export function Backdrop({ isClear = false, onTap }: { isClear?: boolean; onTap: () => void }) {
  const { scrim } = usePalette();
  return (
    <View
      style={[StyleSheet.absoluteFill, !isClear && { backgroundColor: scrim }]}
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => {
        // Otherwise a browser clicks whatever the closing sheet uncovers.
        event.preventDefault();
        onTap();
      }}
    />
  );
}
