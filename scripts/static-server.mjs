import { once } from "node:events";
import { createServer } from "node:http";
import sirv from "sirv";

/** Serves a built app on loopback. Port 0 takes any free port. */
export async function serve(folder, port) {
  // `dev` looks files up on each request, so a new build shows without a restart.
  const server = createServer(sirv(folder, { single: true, dev: true, etag: true }));
  await once(server.listen(port, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
