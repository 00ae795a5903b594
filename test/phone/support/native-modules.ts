import "react-native-gesture-handler/jestSetup";
import "react-native-unistyles/mocks";
import "@/styles/register-themes";

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
// The router's test kit asks for this mock, whose shared values forget themselves on each render.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("@react-native-async-storage/async-storage", () => {
  const storage = require("@test/stand-ins/memory-storage").createMemoryStorage();
  return { createAsyncStorage: () => storage };
});
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));
