import { View } from "react-native";
import { createAnimatedComponent } from "react-native-reanimated";

/** Unistyles wraps Reanimated's own view, and in a browser would add CSS for each pixel value. */
export const AnimatedView = createAnimatedComponent(View);
