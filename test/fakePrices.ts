import { parsePriceDocument } from '@/api/entsoe/parsePriceDocument';
import type { PriceProvider } from '@/api/PriceProvider';
import { ProviderError } from '@/api/ProviderError';
import { buildPriceDocument } from '@test/servers/entsoeDocuments';

/** Synthetic hourly prices in EUR/MWh for TEST_DATE in TEST_PRICE_ZONE. */
const DEFAULT_DOCUMENT = buildPriceDocument({
  prices: [
    98, 92, 88, 86, 87, 94, 118, 131, 112, 84.2, 52, 21, 4, -6.5, -2, 18, 57,
    96, 138, 182, 214, 168, 127, 106,
  ],
});

/** Answers every request with one XML body, through the real parser, or an error. */
export function createFakePrices(
  initialResponse: string | ProviderError = DEFAULT_DOCUMENT,
) {
  let response = initialResponse;

  const fetchPrices: PriceProvider['fetchPrices'] = async () => {
    if (response instanceof ProviderError) throw response;
    return parsePriceDocument(response);
  };

  return {
    fetchPrices: jest.fn(fetchPrices),
    setResponse(nextResponse: string | ProviderError) {
      response = nextResponse;
    },
  };
}
