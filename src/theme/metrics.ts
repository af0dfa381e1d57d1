export const SCREEN_MARGIN = 16;
export const MIN_TOUCH_SIZE = 44;
export const RADII = { pill: 6, control: 8, card: 10, hero: 12, sheet: 16, round: 999 };
