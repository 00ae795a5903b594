import { readFileSync } from "node:fs";
import { readBackup } from "@/domain/backup/read";
import { createApp, PHONE, TABLET } from "@test/browser/support/app";
import { pointOf } from "@test/browser/support/pointers";
import { openBuild } from "./open-build";

const { board, exportedAt } = readBackup(readFileSync("dev/sample-board.json"));
const { backlog, todo, in_progress: underway } = board.columns;

async function carry(app, task, onto) {
  const destination = await pointOf(app.card(onto.id), 0.51, 0.95);
  await app.lift(task.id);
  await app.pointer.moveTo(destination);
  await pointOf(app.gap);
}

const SCENES = {
  board: { viewport: PHONE },
  drag: {
    viewport: PHONE,
    colorScheme: "dark",
    stage: (app) => carry(app, backlog[0], backlog[2]),
  },
  editor: { viewport: PHONE, path: `/editor?id=${backlog[0].id}` },
  statistics: { viewport: PHONE, colorScheme: "dark", path: "/statistics" },
  tablet: { viewport: TABLET, stage: (app) => carry(app, todo[1], underway[2]) },
};

const build = await openBuild();
for (const [name, { path, stage, ...device }] of Object.entries(SCENES)) {
  await build.onNewDevice(
    { ...device, deviceScaleFactor: 1.5, locale: "en-US" },
    async (context) => {
      await context.clock.install({ time: exportedAt });
      const app = await createApp(await context.newPage());
      await app.open(board, path);
      await stage?.(app);
      await app.page.screenshot({ path: `docs/images/${name}.png` });
    },
  );
}
await build.close();
