// The server enforces the same limits. The app checks them first, so that the
// server never refuses a sale that has already happened.
export const MAX_AMOUNT = 9_999_999_999;
export const MAX_LINE_COUNT = 500;
export const MAX_QUANTITY = 99_999;
export const MAX_CODE_LENGTH = 64;
export const MAX_NAME_LENGTH = 120;
export const MAX_LINE_NAME_LENGTH = 255;
export const MAX_LONG_TEXT_LENGTH = 2000;
