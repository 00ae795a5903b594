import { useEffect } from "react";
import { announceAlert } from "@/platform/assistive";
import { Text } from "./text";

/** What is wrong, shown where it happened and read aloud. */
export function Alert({ message }: { message: string }) {
  useEffect(() => announceAlert(message), [message]);
  return (
    <Text role="alert" tone="danger">
      {message}
    </Text>
  );
}
