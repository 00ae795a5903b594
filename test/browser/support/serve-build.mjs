import { serve } from "../../../scripts/static-server.mjs";

export default async function serveBuild() {
  const { url, close } = await serve("dist", 0);
  process.env.FOURLANE_URL = url;
  return close;
}
