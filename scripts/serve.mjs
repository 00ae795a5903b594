import { serve } from "./static-server.mjs";

// A browser keeps the board per address, so the port is never chosen at random.
const port = Number(process.env.PORT || 4747);

try {
  const { url } = await serve("dist", port);
  console.log(`\nFourlane is running at ${url}\nPress Ctrl+C to stop.`);
} catch (error) {
  console.error(`Couldn't serve Fourlane on port ${process.env.PORT || port}: ${error.message}`);
  console.error("Free the port, or set PORT to another. Each port has its own board.");
  process.exitCode = 1;
}
