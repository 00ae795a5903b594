export const PRESSED_STYLE = undefined;
