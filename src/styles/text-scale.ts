/** What the app must scale text by itself. A phone's system does it unasked. */
export const OWN_TEXT_SCALE: number = 1;
