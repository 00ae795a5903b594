import { Screen } from "@/components/screen";
import { useViewport } from "@/hooks/use-viewport";
import { SPACE } from "@/styles/tokens";
import { ADD_BUTTON_SIZE } from "./drag/geometry";
import { FilterChips } from "./header/filter-chips";
import { Progress } from "./header/progress";
import { TopBar } from "./header/top-bar";
import { Stage } from "./stage";

export function BoardScreen() {
  const { isWide, isShort } = useViewport();
  const summary = (
    <>
      <Progress isFolded={isShort} />
      <FilterChips isFolded={isShort} />
    </>
  );
  return (
    <Screen isTab toastClearance={isWide ? 0 : ADD_BUTTON_SIZE + SPACE.lg}>
      <TopBar folded={isShort && summary} />
      {!isShort && summary}
      <Stage />
    </Screen>
  );
}
