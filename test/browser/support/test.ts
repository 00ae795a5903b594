import { test as base, expect } from "@playwright/test";
import { idsOf } from "@test/builders";
import { createApp } from "./app";

export const test = base.extend({
  input: ["finger", { option: true }],

  /** Also fails any test in which the app throws, logs an error or calls another origin. */
  async app({ page, context, input, baseURL }, use) {
    const app = await createApp(page, input);
    app.faults = [];
    page.on("pageerror", (error) => app.faults.push(error.message));
    page.on("console", (message) => message.type() === "error" && app.faults.push(message.text()));
    context.on("request", (request) => {
      if (new URL(request.url()).origin !== baseURL) app.faults.push(`Request to ${request.url()}`);
    });
    await use(app);
    expect(app.faults).toEqual([]);
  },
});

/** Checks columns on the screen, in storage, and on the screen again after a reload. */
export async function expectColumns(app, sequences) {
  async function expectOnScreen() {
    for (const [status, ids] of Object.entries(sequences)) {
      await expect.poll(() => app.sequence(status)).toBe(ids);
      await expect.poll(async () => idsOf((await app.stored()).columns[status])).toBe(ids);
    }
  }
  await expectOnScreen();
  await app.open();
  await expectOnScreen();
}
