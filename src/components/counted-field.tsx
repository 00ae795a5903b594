import { formatCount, textLength } from "@/domain/text";
import { TextField, type TextFieldProps } from "./ui/text-field";

const COUNTER_THRESHOLD = 0.8;

/** A text field that counts near its limit. It never cuts what was typed or pasted. */
export function CountedField({ limit, ...field }: TextFieldProps & { limit: number }) {
  const length = textLength(field.value.trim());
  const counter =
    length >= limit * COUNTER_THRESHOLD
      ? `${formatCount(length)} / ${formatCount(limit)}`
      : undefined;
  return <TextField {...field} counter={counter} />;
}
