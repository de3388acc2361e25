import { attempt } from 'es-toolkit/util/attempt';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

import { parseWithSchema } from '@/api/parseResponse';
import { ProviderError } from '@/api/ProviderError';
import type { PricePoint } from '@/domain/entities/pricePoint';

import { assertNoDataAcknowledgement } from './acknowledgement';
import { mergePricePoints } from './mergePricePoints';
import { isDayAheadSeries, readSeriesPrices } from './timeSeries';

const CLOSING_ROOT_PATTERN = /<\/\w+_MarketDocument>/;

const REPEATABLE_ELEMENTS = new Set([
  'TimeSeries',
  'Period',
  'Point',
  'Reason',
]);

const xmlParser = new XMLParser({
  isArray: name => REPEATABLE_ELEMENTS.has(name),
  parseTagValue: false,
  processEntities: false,
});

const publicationSchema = z.object({
  TimeSeries: z.array(z.record(z.string(), z.unknown())).default([]),
});

function parseXmlText(xml: string): Record<string, unknown> {
  const [, root] = attempt((): Record<string, unknown> => xmlParser.parse(xml));
  // The parser accepts a truncated series, which resembles omitted positions.
  if (root === null || !CLOSING_ROOT_PATTERN.test(xml)) {
    throw new ProviderError(
      'invalid_response',
      `Response body of ${xml.length} characters is not a complete market document`,
    );
  }
  return root;
}

/**
 * Returns the day-ahead prices of an A44 response at their native resolution,
 * in ascending order. The list is empty for "No matching data found".
 */
export function parsePriceDocument(xml: string): PricePoint[] {
  const root = parseXmlText(xml);
  if ('Acknowledgement_MarketDocument' in root) {
    assertNoDataAcknowledgement(root.Acknowledgement_MarketDocument);
    return [];
  }

  const publication = parseWithSchema(
    publicationSchema,
    root.Publication_MarketDocument,
    'ENTSO-E publication',
  );
  return mergePricePoints(
    publication.TimeSeries.filter(isDayAheadSeries).flatMap(readSeriesPrices),
  );
}

/** Includes the series that `parsePriceDocument` discards. */
export function countTimeSeries(xml: string): number {
  return xml.match(/<\/TimeSeries>/g)?.length ?? 0;
}
