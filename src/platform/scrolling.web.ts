export const LIST_UNDER_KEYBOARD = {};
