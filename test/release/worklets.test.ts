import { transformFileSync } from "@babel/core";
import { expect, test } from "vitest";
import { inspectWorklets } from "./support/worklet-calls";

const files = inspectWorklets(["test/release/support/planted-worklets.ts"]);
const planted = files.pop();

test("no worklet calls a function that is not one", () => {
  expect(files.filter(({ faults }) => faults.length > 0)).toEqual([]);
});

test("the check catches each planted call", () => {
  expect(planted.faults).toEqual(["clamp", "report", "statusAt"]);
});

test("the check sees every worklet that the compiler makes", () => {
  const caller = { name: "metro", bundler: "metro", platform: "ios" };
  for (const { file, worklets } of files.filter((each) => !each.file.endsWith(".d.ts"))) {
    const { code } = transformFileSync(file, { caller });
    expect(code.split(".__workletHash").length - 1, file).toBe(worklets);
  }
});
