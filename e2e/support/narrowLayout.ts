export const NARROW_VIEWPORT = { width: 320, height: 640 };

/** The translations with the longest words and sentences. */
export const LONG_TEXT_LOCALES = ['de-DE', 'fi-FI', 'el-GR'];
