/** A browser runs transitions by itself. */
export { View as EasingView } from "react-native";
