import type { Coordinates } from '@/domain/entities/site';
import { SITE_RANGES } from '@/domain/entities/site';

export type CoordinateAxis = keyof Coordinates;

const HEMISPHERE_SIGNS: Record<CoordinateAxis, Record<string, number>> = {
  lat: { '': 1, '+': 1, '-': -1, N: 1, S: -1 },
  lon: { '': 1, '+': 1, '-': -1, E: 1, W: -1 },
};

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;

/** Groups: sign or hemisphere, degrees, minutes, seconds, hemisphere. */
const COORDINATE_PATTERN = new RegExp(
  `^([NSEW+-]?) ?${NUMBER}(?: ?°(?: ?${NUMBER}'(?: ?${NUMBER}")?)?)? ?([NSEW]?)$`,
);

function normalizeText(text: string): string {
  return text
    .replace(/[\u2010-\u2014\u2212]/g, '-')
    .replace(/º/g, '°')
    .replace(/[′‘’]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .replace(/[\s()]+/g, ' ')
    .trim()
    .toUpperCase();
}

function parseDecimal(digits = '0'): number {
  return Number(digits.replace(',', '.'));
}

/**
 * Accepts "-33.9", "33,9 S" and 33°54'0"S. Returns null for other text and for
 * a value outside the range of `axis`.
 */
export function parseCoordinate(
  text: string,
  axis: CoordinateAxis,
): number | null {
  const match = COORDINATE_PATTERN.exec(normalizeText(text));
  if (!match) return null;

  const [, prefix = '', degreeDigits, minuteDigits, secondDigits, suffix = ''] =
    match;
  const sign = HEMISPHERE_SIGNS[axis][prefix + suffix];
  const minutes = parseDecimal(minuteDigits);
  const seconds = parseDecimal(secondDigits);
  if (sign === undefined || minutes >= 60 || seconds >= 60) return null;

  const degrees = parseDecimal(degreeDigits) + minutes / 60 + seconds / 3600;
  return degrees <= SITE_RANGES[axis].max ? sign * degrees : null;
}

export function parseCoordinates(
  texts: Record<CoordinateAxis, string>,
): Coordinates | null {
  const lat = parseCoordinate(texts.lat, 'lat');
  const lon = parseCoordinate(texts.lon, 'lon');
  return lat === null || lon === null ? null : { lat, lon };
}

/** Parses a latitude and a longitude in one text, as map apps copy them. */
export function parseCoordinatePair(text: string): Coordinates | null {
  // In "48,137" the comma is a decimal separator.
  const isSingleValue =
    (parseCoordinate(text, 'lat') ?? parseCoordinate(text, 'lon')) !== null;
  if (isSingleValue) return null;

  for (const separator of text.matchAll(/[\s,;/]+/g)) {
    const coordinates = parseCoordinates({
      lat: text.slice(0, separator.index),
      lon: text.slice(separator.index + separator[0].length),
    });
    if (coordinates) return coordinates;
  }
  return null;
}
