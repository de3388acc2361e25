import { range } from 'es-toolkit/math/range';

import { normalizeCredential } from '@/api/normalizeCredential';
import type { PriceProvider, PriceRequest } from '@/api/PriceProvider';
import { ProviderError } from '@/api/ProviderError';
import type { HttpResponse } from '@/api/sendRequest';
import { sendRequest } from '@/api/sendRequest';
import type { PricePoint } from '@/domain/entities/pricePoint';
import type { IsoDateTime } from '@/domain/entities/primitives';
import { DAY_MS, MINUTE_MS } from '@/domain/time/durations';
import { toIsoDateTime } from '@/domain/time/isoDate';

import { mergePricePoints } from './mergePricePoints';
import { countTimeSeries, parsePriceDocument } from './parsePriceDocument';
import { DAY_AHEAD_CONTRACT_TYPE } from './timeSeries';

const BASE_URL = 'https://web-api.tp.entsoe.eu';
const PRICE_DOCUMENT_TYPE = 'A44';

/** Normally keeps a response within one page. */
const CHUNK_DURATION_MS = 14 * DAY_MS;
const SERIES_PER_PAGE = 100;
const MAX_PAGE_COUNT = 10;

/** Exceeding the rate limit suspends the token for about this long. */
const RATE_LIMIT_DELAY_MS = 10 * MINUTE_MS;

interface EntsoeOptions {
  /** Replaces the service's own host. */
  baseUrl?: string;
  /** Replaces the 15-second request timeout. */
  timeoutMs?: number;
}

function splitIntoChunks(request: PriceRequest): PriceRequest[] {
  const endMs = Date.parse(request.end);
  return range(Date.parse(request.start), endMs, CHUNK_DURATION_MS).map(
    startMs => ({
      ...request,
      start: toIsoDateTime(startMs),
      end: toIsoDateTime(Math.min(startMs + CHUNK_DURATION_MS, endMs)),
    }),
  );
}

/** Returns `yyyyMMddHHmm` in UTC. */
function formatPeriodBound(instant: IsoDateTime): string {
  return instant.replace(/\D/g, '').slice(0, 12);
}

function buildQuery({ zone, start, end }: PriceRequest, offset: number) {
  return new URLSearchParams({
    documentType: PRICE_DOCUMENT_TYPE,
    'contract_MarketAgreement.type': DAY_AHEAD_CONTRACT_TYPE,
    in_Domain: zone,
    out_Domain: zone,
    periodStart: formatPeriodBound(start),
    periodEnd: formatPeriodBound(end),
    ...(offset > 0 && { offset: String(offset) }),
  }).toString();
}

function readDocumentText({ status, text }: HttpResponse): string {
  // HTTP 400 carries an acknowledgement, which can merely report missing data.
  if (status === 200 || status === 400) return text;

  const message = `ENTSO-E returned HTTP ${status}`;
  if (status === 401 || status === 403)
    throw new ProviderError('auth', message);
  if (status === 429) {
    throw new ProviderError('rate_limited', message, {
      retryAfterMs: RATE_LIMIT_DELAY_MS,
    });
  }
  // This includes HTTP 404, which the correct URL returns during an outage.
  throw new ProviderError('unreachable', message);
}

export function createEntsoeProvider({
  baseUrl = BASE_URL,
  timeoutMs,
}: EntsoeOptions = {}): PriceProvider {
  async function fetchPage(chunk: PriceRequest, offset: number) {
    const response = await sendRequest({
      method: 'GET',
      url: `${baseUrl}/api?${buildQuery(chunk, offset)}`,
      // As a query parameter, the token would appear in error messages.
      headers: { SECURITY_TOKEN: normalizeCredential(chunk.token, 'token') },
      timeoutMs,
    });
    return readDocumentText(response);
  }

  async function fetchAllPages(chunk: PriceRequest): Promise<PricePoint[]> {
    const pages: PricePoint[][] = [];
    while (pages.length < MAX_PAGE_COUNT) {
      const xml = await fetchPage(chunk, pages.length * SERIES_PER_PAGE);
      pages.push(parsePriceDocument(xml));
      // More series than one page holds means that the server did not page.
      if (countTimeSeries(xml) !== SERIES_PER_PAGE) return pages.flat();
    }
    throw new ProviderError(
      'invalid_response',
      `ENTSO-E returned ${MAX_PAGE_COUNT} full pages for zone ${chunk.zone}`,
    );
  }

  return {
    async fetchPrices(request) {
      const points: PricePoint[] = [];
      for (const chunk of splitIntoChunks(request)) {
        // A response holds whole market days, which can exceed the chunk.
        const marketDayPoints = await fetchAllPages(chunk);
        points.push(
          ...marketDayPoints.filter(
            ({ start, end }) => end > chunk.start && start < chunk.end,
          ),
        );
      }
      return mergePricePoints(points);
    },
  };
}
