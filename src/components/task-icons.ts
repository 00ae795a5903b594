import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import ChevronsDown from "lucide-react-native/icons/chevrons-down";
import ChevronsUp from "lucide-react-native/icons/chevrons-up";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import CircleDot from "lucide-react-native/icons/circle-dot";
import Equal from "lucide-react-native/icons/equal";
import Flame from "lucide-react-native/icons/flame";
import type { Priority, Status } from "@/domain/schema";
import type { IconLook } from "./ui/icon";

export const STATUS_ICONS: Record<Status, Required<IconLook>> = {
  backlog: { glyph: CircleDashed, tone: "soft" },
  todo: { glyph: Circle, tone: "todo" },
  in_progress: { glyph: CircleDot, tone: "underway" },
  completed: { glyph: CircleCheck, tone: "brand" },
};

export const PRIORITY_ICONS: Record<Priority, Required<IconLook>> = {
  minimum: { glyph: ChevronsDown, tone: "soft" },
  low: { glyph: ChevronDown, tone: "soft" },
  medium: { glyph: Equal, tone: "soft" },
  high: { glyph: ChevronUp, tone: "high" },
  maximum: { glyph: ChevronsUp, tone: "maximum" },
  critical: { glyph: Flame, tone: "critical" },
};
