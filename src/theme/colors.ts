/** The live power card and the brand artwork are dark in both themes. */
export const SKY_COLORS = {
  liveGradient: ['#24509A', '#14284F', '#101E3C'],
  nightGradient: ['#1B2C5E', '#121D42', '#0F1836'],
  staleGradient: ['#414F68', '#262D3D', '#1B202C'],
  onSky: '#FFFFFF',
  onSkyVariant: '#CBD6EC',
  navy: '#16305C',
  sun: '#FFC24D',
  staleSun: '#E3D0A8',
  panel: '#7FA6F2',
} as const;

export const lightColors = {
  background: '#F5F4F0',
  onBackground: '#131A26',
  surface: '#FFFFFF',
  onSurface: '#131A26',
  surfaceVariant: '#EAE8E1',
  onSurfaceVariant: '#586174',
  surfaceDisabled: '#131A261F',
  onSurfaceDisabled: '#131A2661',
  inverseSurface: '#1B2436',
  inverseOnSurface: '#EEF1F7',
  inversePrimary: '#FFC24D',
  outline: '#6F788A',
  outlineVariant: '#DEDCD4',
  shadow: '#000000',
  scrim: '#000000',
  backdrop: '#0A101C80',

  primary: '#16305C',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DCE5F7',
  onPrimaryContainer: '#16305C',
  secondary: '#7A4B00',
  onSecondary: '#FFFFFF',
  secondaryContainer: '#FFE3A3',
  onSecondaryContainer: '#3D2A00',
  tertiary: '#0B7A53',
  onTertiary: '#FFFFFF',
  tertiaryContainer: '#DCF3E7',
  onTertiaryContainer: '#06402B',

  success: '#0B7A53',
  onSuccess: '#FFFFFF',
  successContainer: '#DCF3E7',
  warning: '#7A4B00',
  onWarning: '#FFFFFF',
  warningContainer: '#FFEFCB',
  error: '#A8261D',
  onError: '#FFFFFF',
  errorContainer: '#FDE4E0',
  onErrorContainer: '#5F120D',

  production: '#CF7C00',
  selfSupplied: '#DD7400',
  export: '#F6C445',
  import: '#4A69D4',
  battery: '#0E8A5F',
};

export type ColorName = keyof typeof lightColors;

export const darkColors: Record<ColorName, string> = {
  background: '#0A101C',
  onBackground: '#EEF1F7',
  surface: '#141C2C',
  onSurface: '#EEF1F7',
  surfaceVariant: '#202A3E',
  onSurfaceVariant: '#9CA7BC',
  surfaceDisabled: '#EEF1F71F',
  onSurfaceDisabled: '#EEF1F761',
  inverseSurface: '#EEF1F7',
  inverseOnSurface: '#131A26',
  inversePrimary: '#16305C',
  outline: '#7F8BA3',
  outlineVariant: '#28334A',
  shadow: '#000000',
  scrim: '#000000',
  backdrop: '#02050BB8',

  primary: '#FFC24D',
  onPrimary: '#2B1D00',
  primaryContainer: '#1C3156',
  onPrimaryContainer: '#D3E0FA',
  secondary: '#FFD489',
  onSecondary: '#2B1D00',
  secondaryContainer: '#4A3A12',
  onSecondaryContainer: '#FFE3A3',
  tertiary: '#56DDAA',
  onTertiary: '#04261A',
  tertiaryContainer: '#11362B',
  onTertiaryContainer: '#B9F2DC',

  success: '#56DDAA',
  onSuccess: '#04261A',
  successContainer: '#11362B',
  warning: '#FFD489',
  onWarning: '#2B1D00',
  warningContainer: '#3B2D0E',
  error: '#FFB1A8',
  onError: '#461A17',
  errorContainer: '#461A17',
  onErrorContainer: '#FFDAD5',

  production: '#FFB938',
  selfSupplied: '#FF9A2B',
  export: '#FFDD80',
  import: '#849EFF',
  battery: '#46D6A1',
};

/** Ordered from the lowest to the highest daily production. */
export const calendarScales = {
  light: [
    { fill: '#FFF3D1', text: '#2B1D00' },
    { fill: '#FFE29A', text: '#2B1D00' },
    { fill: '#FDC85A', text: '#2B1D00' },
    { fill: '#F5A623', text: '#2B1D00' },
    { fill: '#E8850C', text: '#2B1D00' },
  ],
  dark: [
    { fill: '#2B2616', text: '#FFF3D1' },
    { fill: '#554214', text: '#FFF3D1' },
    { fill: '#83600F', text: '#FFF3D1' },
    { fill: '#D9981A', text: '#2B1D00' },
    { fill: '#FFC24D', text: '#2B1D00' },
  ],
} as const;

/** Foreground and background of badges and notices. */
export const TONE_COLORS = {
  neutral: { content: 'onSurface', container: 'surfaceVariant' },
  info: { content: 'onPrimaryContainer', container: 'primaryContainer' },
  success: { content: 'success', container: 'successContainer' },
  warning: { content: 'warning', container: 'warningContainer' },
  error: { content: 'error', container: 'errorContainer' },
} as const satisfies Record<string, Record<string, ColorName>>;

export type Tone = keyof typeof TONE_COLORS;
