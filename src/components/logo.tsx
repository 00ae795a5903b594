import Svg, { Rect } from "react-native-svg";
import { THEMES } from "@/styles/themes";

const LANES = [
  { x: 192, height: 556, fill: THEMES.light.colors.onBrand },
  { x: 363, height: 406, fill: THEMES.light.colors.onBrand },
  { x: 533, height: 256, fill: THEMES.light.colors.onBrand },
  { x: 704, height: 470, fill: THEMES.dark.colors.brand },
];

export function Logo({ size = 26 }: { size?: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 1024 1024">
      <Rect width={1024} height={1024} rx={256} fill={THEMES.light.colors.brand} />
      {LANES.map((lane) => (
        <Rect key={lane.x} y={234} width={128} rx={64} {...lane} />
      ))}
    </Svg>
  );
}
