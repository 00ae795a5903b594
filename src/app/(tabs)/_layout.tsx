export { TabScreens as default } from "@/screens/shell/tab-bar";
