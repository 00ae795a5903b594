import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

const folder = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  resolve: { alias: { "@": folder("./src"), "@test": folder("./test") } },
  test: {
    include: ["src/**/*.test.ts", "test/release/*.test.ts"],
    testTimeout: 120_000,
    hookTimeout: 900_000,
    env: { LC_ALL: "en_US.UTF-8" },
  },
});
