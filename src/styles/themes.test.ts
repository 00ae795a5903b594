import { expect, test } from "vitest";
import { contrast } from "@test/contrast";
import { THEMES } from "./themes";

const TEXT_TONES = ["ink", "soft", "brand", "danger", "high", "maximum", "critical"];
const PAIRS = [
  ...["canvas", "lane", "card", "sheet"].flatMap((ground) =>
    TEXT_TONES.map((tone) => [tone, ground]),
  ),
  ...["ink", "soft", "brand"].map((tone) => [tone, "tint"]),
  ["onBrand", "brand"],
  ["onBrand", "danger"],
  ["onToast", "toast"],
  ["toastAction", "toast"],
];

test.each(Object.entries(THEMES))(
  "all text in the %s theme has 4.5:1 contrast",
  (_, { colors }) => {
    expect(PAIRS.filter(([text, ground]) => contrast(colors[text], colors[ground]) < 4.5)).toEqual(
      [],
    );
  },
);
