import "expo";
import "react-native-gesture-handler";
import "react-native-reanimated";
import { keepDroppingStrayCarets } from "./stray-caret.web";

keepDroppingStrayCarets();

// This divides the app into two scripts of like size, which a browser compiles side by side.
// The first holds the libraries above, and Expo's loader fetches the second.
void import("expo-router/entry");
