import { Panel } from "@/components/ui/group";
import { ShareBar } from "@/components/ui/share-bar";
import { Text } from "@/components/ui/text";
import { useViewport } from "@/hooks/use-viewport";

/** Two figures share a row where each gets this much at the normal text size. */
const MIN_WIDTH = 160;

interface Props {
  label: string;
  value: string;
  suffix?: string;
  share: number;
  caption: string;
}

export function Figure({ label, value, suffix, share, caption }: Props) {
  const flexBasis = MIN_WIDTH * useViewport().textScale;
  return (
    <Panel accessible role="group" style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>
      <Text size="caption" weight="medium" tone="soft">
        {label}
      </Text>
      <Text size="figure" weight="semibold">
        {value}
        {suffix !== undefined && <Text tone="soft"> {suffix}</Text>}
      </Text>
      <ShareBar share={share} thickness={6} />
      <Text size="caption" tone="soft">
        {caption}
      </Text>
    </Panel>
  );
}
