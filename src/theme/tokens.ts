import { DAYS_PER_WEEK } from '@/domain/time/durations';

/** `md` separates cards; `lg` is the screen margin and the card padding. */
export const SPACING = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
} as const;

export const RADII = { field: 12, card: 16, hero: 24, pill: 32 } as const;

export const MIN_TOUCH_SIZE = 48;
export const MIN_WEEK_WIDTH = DAYS_PER_WEEK * MIN_TOUCH_SIZE;
export const MAX_CONTENT_WIDTH = 640;
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.4;
