import { runExpo } from "./expo-cli.mjs";
import { writeServiceWorker } from "./service-worker.mjs";

runExpo(["export", "--platform", "web", ...process.argv.slice(2)]);
await writeServiceWorker("dist");
