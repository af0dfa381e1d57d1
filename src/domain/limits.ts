export const MAX_NAME_LENGTH = 60;
export const MAX_TITLE_LENGTH = 80;
export const MAX_FIELD_VALUE_LENGTH = 500;
export const MAX_CUSTOM_FIELD_COUNT = 30;
export const MAX_PAGE_COUNT = 12;
export const MAX_REMINDER_OFFSET_COUNT = 10;
export const MAX_REMINDER_OFFSET_DAYS = 1825;
export const MAX_SOURCE_IMAGE_PIXELS = 200_000_000;
export const MAX_PAGE_EDGE_PIXELS = 2400;

/** Counts code points, so a character outside the Basic Multilingual Plane counts once. */
export function countCharacters(text: string): number {
    return [...text].length;
}
