export { Root as default } from "@/screens/shell/root";

/** A screen opened by its address still has the board behind it. */
export const unstable_settings = { anchor: "(tabs)" };
