// This divides the app into two scripts of like size, which a browser compiles side by side.
// The first holds these libraries, and Expo's loader fetches the second.
import "expo";
import "react-native-gesture-handler";
import "react-native-reanimated";

void import("expo-router/entry");
