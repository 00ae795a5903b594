const DEFAULT_FONT_SIZE = 16;

/** Sizes in pixels ignore the browser's font size setting, so the app applies it. */
export const OWN_TEXT_SCALE =
  Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;
