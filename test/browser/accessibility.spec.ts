import { expect } from "@playwright/test";
import axe from "axe-core";
import { randomBoard } from "@test/random-board";
import { PHONE, TABLET } from "./support/app";
import { test } from "./support/test";
import { tour } from "./support/tour";

for (const [size, viewport] of Object.entries({ phone: PHONE, tablet: TABLET })) {
  for (const colorScheme of ["light", "dark"]) {
    test.describe(`on a ${size} in the ${colorScheme} theme`, () => {
      test.use({ viewport, colorScheme });

      test("axe finds no violation on any screen or sheet", async ({ app, page }) => {
        test.slow();
        await page.addInitScript(axe.source);
        const found = [];
        await tour(app, randomBoard(40, 1), async (screen) => {
          const { violations } = await page.evaluate(() => window.axe.run());
          found.push(
            ...violations.map(
              ({ id, nodes }) => `${screen}: ${id} at ${nodes[0].html.slice(0, 160)}`,
            ),
          );
        });
        expect(found).toEqual([]);
      });
    });
  }
}
