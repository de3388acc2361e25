import type { ColorName } from './colors';
import {
  calendarScales,
  darkColors,
  lightColors,
  SKY_COLORS,
  TONE_COLORS,
} from './colors';

/** Relative luminance as WCAG 2.2 defines it. */
function calculateLuminance(hexColor: string) {
  function readChannel(offset: number) {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  }
  return (
    0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5)
  );
}

function calculateContrast(...hexColors: [string, string]) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = [
  'onSurface',
  'onSurfaceVariant',
  'primary',
  'success',
  'warning',
  'error',
] as const;

const TEXT_PAIRS: { content: ColorName; container: ColorName }[] = [
  ...TEXT_COLORS.flatMap(content => [
    { content, container: 'surface' } as const,
    { content, container: 'background' } as const,
  ]),
  ...Object.values(TONE_COLORS),
  { content: 'onSurfaceVariant', container: 'surfaceVariant' },
  { content: 'onSurfaceVariant', container: 'successContainer' },
  { content: 'onSecondaryContainer', container: 'secondaryContainer' },
  { content: 'onPrimary', container: 'primary' },
  { content: 'onSuccess', container: 'success' },
  { content: 'onWarning', container: 'warning' },
  { content: 'onError', container: 'error' },
  { content: 'inverseOnSurface', container: 'inverseSurface' },
];

describe.each([
  ['light', lightColors, calendarScales.light],
  ['dark', darkColors, calendarScales.dark],
])('%s colours', (_name, colors, calendarScale) => {
  it.each(TEXT_PAIRS)(
    'gives $content on $container a contrast of 4.5',
    ({ content, container }) => {
      expect(
        calculateContrast(colors[content], colors[container]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each([...calendarScale])(
    'gives calendar text on $fill a contrast of 4.5',
    ({ fill, text }) => {
      expect(calculateContrast(text, fill)).toBeGreaterThanOrEqual(4.5);
    },
  );

  it('gives a field outline a contrast of 3', () => {
    expect(
      calculateContrast(colors.outline, colors.surface),
    ).toBeGreaterThanOrEqual(3);
  });
});

it.each([...SKY_COLORS.liveGradient, ...SKY_COLORS.staleGradient])(
  'gives captions on the sky colour %s a contrast of 4.5',
  skyColor => {
    expect(
      calculateContrast(SKY_COLORS.onSkyVariant, skyColor),
    ).toBeGreaterThanOrEqual(4.5);
  },
);
