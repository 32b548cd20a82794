/** Lengths are in UTF-16 code units, as `String.length` counts them. */
export const MAX_TITLE_LENGTH = 200;
export const MAX_BODY_LENGTH = 100_000;
export const MAX_ITEM_LENGTH = 1_000;
export const MAX_ITEM_COUNT = 2_000;
export const MAX_NAME_LENGTH = 40;

export const TRASH_RETENTION_DAYS = 30;
