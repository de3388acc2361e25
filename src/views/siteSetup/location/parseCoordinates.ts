import type { TFunction } from 'i18next';

import type { Coordinates } from '@/domain/entities/site';
import { SITE_RANGES } from '@/domain/entities/site';

export type CoordinateAxis = keyof Coordinates;

/** Abbreviates "south" in Greek, but is also typed for the identical Latin N. */
const GREEK_NU = '\u039D';

const HEMISPHERES = {
  lat: [
    { sign: 1, compassPoint: 'n', markers: ['', '+', 'N', GREEK_NU] },
    { sign: -1, compassPoint: 's', markers: ['-', 'S'] },
  ],
  lon: [
    { sign: 1, compassPoint: 'e', markers: ['', '+', 'E'] },
    { sign: -1, compassPoint: 'w', markers: ['-', 'W'] },
  ],
} as const;

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const MARKER = String.raw`([^\d\s]*)`;

/** Groups: sign or hemisphere, degrees, minutes, seconds, hemisphere. */
const COORDINATE_PATTERN = new RegExp(
  `^${MARKER} ?${NUMBER}(?: ?°(?: ?${NUMBER}'(?: ?${NUMBER}")?)?)? ?${MARKER}$`,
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
 * Returns undefined unless `marker` denotes exactly one hemisphere. In Czech,
 * for example, "S" is both the international south and the local north.
 */
function findSign(marker: string, axis: CoordinateAxis, t: TFunction) {
  const matches = HEMISPHERES[axis].filter(({ compassPoint, markers }) => {
    const localMarker = normalizeText(
      t(`common.compass.short.${compassPoint}`),
    );
    return [...markers, localMarker].includes(marker);
  });
  return matches.length === 1 ? matches[0]?.sign : undefined;
}

/**
 * Accepts "-33.9", "33,9 S" and 33°54'0"S, also with the compass letters of the
 * language of `t`. Returns null for other text and for a value outside the
 * range of `axis`.
 */
export function parseCoordinate(
  text: string,
  axis: CoordinateAxis,
  t: TFunction,
): number | null {
  const match = COORDINATE_PATTERN.exec(normalizeText(text));
  if (!match) return null;

  const [, prefix = '', degreeDigits, minuteDigits, secondDigits, suffix = ''] =
    match;
  const sign = findSign(prefix + suffix, axis, t);
  const minutes = parseDecimal(minuteDigits);
  const seconds = parseDecimal(secondDigits);
  if (sign === undefined || minutes >= 60 || seconds >= 60) return null;

  const degrees = parseDecimal(degreeDigits) + minutes / 60 + seconds / 3600;
  return degrees <= SITE_RANGES[axis].max ? sign * degrees : null;
}

export function parseCoordinates(
  texts: Record<CoordinateAxis, string>,
  t: TFunction,
): Coordinates | null {
  const lat = parseCoordinate(texts.lat, 'lat', t);
  const lon = parseCoordinate(texts.lon, 'lon', t);
  return lat === null || lon === null ? null : { lat, lon };
}

/** Parses a latitude and a longitude in one text, as map apps copy them. */
export function parseCoordinatePair(
  text: string,
  t: TFunction,
): Coordinates | null {
  // In "48,137" the comma is a decimal separator.
  const isSingleValue =
    (parseCoordinate(text, 'lat', t) ?? parseCoordinate(text, 'lon', t)) !==
    null;
  if (isSingleValue) return null;

  for (const separator of text.matchAll(/[\s,;/]+/g)) {
    const coordinates = parseCoordinates(
      {
        lat: text.slice(0, separator.index),
        lon: text.slice(separator.index + separator[0].length),
      },
      t,
    );
    if (coordinates) return coordinates;
  }
  return null;
}
