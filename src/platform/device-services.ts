import "react-native-get-random-values";
import { customAlphabet, urlAlphabet } from "nanoid";
import { claimBoard } from "./claim-board";
import { deviceStorage } from "./device-storage";
import { files } from "./files";
import type { Services } from "./services";

export const deviceServices: Services = {
  storage: deviceStorage,
  files,
  claimBoard,
  now: () => Date.now(),
  // A spreadsheet would take an id that starts with a dash for a formula.
  newId: customAlphabet(urlAlphabet.replace("-", ""), 21),
};
