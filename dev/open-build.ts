import { launchChromium } from "@test/browser/support/chromium.mjs";
import { serve } from "../scripts/static-server.mjs";

/** Serves the release build, and starts a browser for it. */
export async function openBuild() {
  const site = await serve("dist", 0);
  const browser = await launchChromium();
  return {
    browser,

    /** Runs `work` on a touch device that has never seen the app. */
    async onNewDevice(options, work) {
      const context = await browser.newContext({
        baseURL: site.url,
        hasTouch: true,
        serviceWorkers: "block",
        ...options,
      });
      // tsx wraps named functions in this helper, also those that are sent to the page.
      await context.addInitScript("window.__name = (value) => value");
      return work(context).finally(() => context.close());
    },

    close: () => browser.close().then(site.close),
  };
}
