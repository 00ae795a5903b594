import { cpSync, readFileSync, writeFileSync } from "node:fs";
import { expect } from "@playwright/test";
import { boardOf, task } from "@test/builders";
import { writeServiceWorker } from "../../scripts/service-worker.mjs";
import { serve } from "../../scripts/static-server.mjs";
import { createApp } from "./support/app";
import { test } from "./support/test";

test.use({ serviceWorkers: "allow" });

test("after one visit every route starts with the network off, and nothing leaves the origin", async ({
  app,
  page,
}) => {
  await app.open(boardOf([task("A")]));
  await app.goOffline();
  const ROUTES = {
    "/statistics": "Statistics",
    "/settings": "Settings",
    "/types": "Types",
    "/task?id=A": "Task",
    "/editor": "New task",
    "/": "Fourlane",
  };
  for (const [path, name] of Object.entries(ROUTES)) {
    await page.goto(path);
    await expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
  }
  await app.addTask("Offline");
  expect(await app.storedTasks()).toHaveLength(2);
  expect(await page.evaluate(() => [...document.fonts].map((font) => font.status))).toEqual([
    "loaded",
    "loaded",
    "loaded",
  ]);
  expect(app.faults).toEqual([]);
});

test("the browser finds nothing in the way of installing it", async ({ app, page, context }) => {
  await app.open();
  const session = await context.newCDPSession(page);
  const { errors, data } = await session.send("Page.getAppManifest");
  const { icons, display } = JSON.parse(data);
  expect({ errors, display }).toEqual({ errors: [], display: "standalone" });
  for (const { src, sizes } of icons) {
    const png = await (await page.request.get(src)).body();
    expect(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`).toBe(sizes);
  }
  const { installabilityErrors } = await session.send("Page.getInstallabilityErrors");
  expect(installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito")).toEqual([]);
});

test("a new build replaces the cached one and leaves the data alone", async ({ page }) => {
  const folder = test.info().outputPath("site");
  cpSync("dist", folder, { recursive: true });
  const site = await serve(folder, 0);
  const app = await createApp(page);
  await page.goto(site.url);
  await app.addTask("Survivor");
  await app.untilCached();

  const html = readFileSync(`${folder}/index.html`, "utf8");
  writeFileSync(`${folder}/index.html`, html.replace("<body>", '<body data-build="next">'));
  await writeServiceWorker(folder);
  await page.evaluate(async () => {
    const { serviceWorker } = navigator;
    const replaced = new Promise((resolve) =>
      serviceWorker.addEventListener("controllerchange", resolve),
    );
    await (await serviceWorker.ready).update();
    await replaced;
  });
  site.close();

  await page.reload();
  await expect(page.locator("body")).toHaveAttribute("data-build", "next");
  await expect(app.cardTitled("Survivor")).toBeVisible();
});
