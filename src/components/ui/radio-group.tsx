import { View, type ViewProps } from "react-native";

/** A phone would flatten a view that only lays out, and its role with it. */
export function RadioGroup({
  label,
  ...rest
}: { label: string } & Pick<ViewProps, "style" | "children">) {
  return <View collapsable={false} role="radiogroup" aria-label={label} {...rest} />;
}
