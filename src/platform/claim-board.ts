import type { ClaimBoard } from "./services";

/** A phone runs one copy of the app, so nothing competes for the board. */
export const claimBoard: ClaimBoard = async () => "owned";
