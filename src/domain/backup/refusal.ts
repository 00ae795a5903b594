/** Data that cannot be taken as a board. The message names the cause, in words for the user. */
export class InvalidData extends Error {}

export class NewerVersion extends InvalidData {
  constructor() {
    super("Made by a newer version");
  }
}
