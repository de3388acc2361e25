// Synthetic ENTSO-E documents.

import { TEST_PRICE_ZONE } from '@test/builders';

export interface PriceSeries {
  /** Per MWh, one per interval. Null omits the position. */
  prices: (number | string | null)[];
  /** Defaults to the start of TEST_DATE in Berlin. */
  start?: string;
  resolutionMin?: number;
  curveType?: string;
  contractType?: string;
  sequence?: number;
  currency?: string;
  zone?: string;
}

function buildElement(name: string, ...children: unknown[]): string {
  return `<${name}>${children.join('')}</${name}>`;
}

function formatInstant(timeMs: number): string {
  return `${new Date(timeMs).toISOString().slice(0, 16)}Z`;
}

function buildPeriod({
  prices,
  start = '2026-06-14T22:00Z',
  resolutionMin = 60,
}: PriceSeries): string {
  const startMs = Date.parse(start);
  const endMs = startMs + prices.length * resolutionMin * 60_000;
  const points = prices.map((price, index) =>
    price === null
      ? ''
      : buildElement(
          'Point',
          buildElement('position', index + 1),
          buildElement('price.amount', price),
        ),
  );
  return buildElement(
    'Period',
    buildElement(
      'timeInterval',
      buildElement('start', formatInstant(startMs)),
      buildElement('end', formatInstant(endMs)),
    ),
    buildElement('resolution', `PT${resolutionMin}M`),
    ...points,
  );
}

function buildSeries(series: PriceSeries): string {
  const sequenceElement = buildElement(
    'classificationSequence_AttributeInstanceComponent.position',
    series.sequence,
  );
  return buildElement(
    'TimeSeries',
    buildElement('in_Domain.mRID', series.zone ?? TEST_PRICE_ZONE),
    buildElement('contract_MarketAgreement.type', series.contractType ?? 'A01'),
    buildElement('currency_Unit.name', series.currency ?? 'EUR'),
    buildElement('price_Measure_Unit.name', 'MWH'),
    series.sequence === undefined ? '' : sequenceElement,
    buildElement('curveType', series.curveType ?? 'A03'),
    buildPeriod(series),
  );
}

export function buildPriceDocument(...series: PriceSeries[]): string {
  return buildElement(
    'Publication_MarketDocument',
    buildElement('type', 'A44'),
    ...series.map(buildSeries),
  );
}

export function buildAcknowledgement(reason: string): string {
  return buildElement(
    'Acknowledgement_MarketDocument',
    buildElement(
      'Reason',
      buildElement('code', 999),
      buildElement('text', reason),
    ),
  );
}

export const NO_DATA_DOCUMENT = buildAcknowledgement(
  'No matching data found for the requested interval.',
);
