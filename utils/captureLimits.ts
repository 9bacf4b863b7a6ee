/** Lengths are in UTF-16 code units. Every limit is inclusive. */
export const MAX_TITLE_LENGTH = 200;
export const MAX_TEXT_LENGTH = 100_000;
export const MAX_FILE_SIZE_BYTES = 100_000_000;
export const MAX_FILE_COUNT = 100;
