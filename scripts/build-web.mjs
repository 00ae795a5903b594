import { runExpo } from "./expo-cli.mjs";
import { addLaunchHints } from "./launch-hints.mjs";
import { writeServiceWorker } from "./service-worker.mjs";

runExpo(["export", "--platform", "web", ...process.argv.slice(2)]);
addLaunchHints("dist");
await writeServiceWorker("dist");
