import type { InverterProvider, Plant } from '@/api/InverterProvider';
import type { ProviderErrorKind } from '@/api/ProviderError';
import { ProviderError } from '@/api/ProviderError';
import { getReadingDate } from '@/domain/energy/readingTime';
import type {
  DailyEnergy,
  LiveReading,
  Reading,
} from '@/domain/entities/energy';
import { isDateInRange } from '@/domain/time/isoDate';
import { buildInverterLink, buildLiveReading } from '@test/builders';

interface InverterData {
  plants: Plant[];
  liveReading: LiveReading;
  readings: Reading[];
  dailyTotals: DailyEnergy[];
}

/**
 * Accepts any credentials and responds with the data of `setData`. Each
 * provider method is a Jest mock, so a test can also script a single call.
 */
export function createFakeInverterProvider() {
  const { plantId } = buildInverterLink();
  const data: InverterData = {
    plants: [{ id: plantId, name: 'Home plant', capacityKwp: 9.8 }],
    liveReading: buildLiveReading(),
    readings: [],
    dailyTotals: [],
  };
  let failure: ProviderError | null = null;

  function sendResponse<Result>(result: Result) {
    return failure ? Promise.reject(failure) : Promise.resolve(result);
  }

  const provider: InverterProvider = {
    listPlants: () => sendResponse(data.plants),
    testConnection: () => sendResponse(data.liveReading),
    fetchCurrent: () => sendResponse(data.liveReading),
    fetchHistory: ({ timeZone }, from, to) =>
      sendResponse(
        data.readings.filter(reading =>
          isDateInRange(getReadingDate(reading, timeZone), { from, to }),
        ),
      ),
    fetchDailyTotals: (_request, from, to) =>
      sendResponse(
        data.dailyTotals.filter(({ date }) =>
          isDateInRange(date, { from, to }),
        ),
      ),
  };

  return {
    listPlants: jest.fn(provider.listPlants),
    testConnection: jest.fn(provider.testConnection),
    fetchCurrent: jest.fn(provider.fetchCurrent),
    fetchHistory: jest.fn(provider.fetchHistory),
    fetchDailyTotals: jest.fn(provider.fetchDailyTotals),
    setData(changes: Partial<InverterData>) {
      Object.assign(data, changes);
    },
    /** Every request rejects until `clearFailure` is called. */
    setFailure(
      kind: ProviderErrorKind,
      details?: ConstructorParameters<typeof ProviderError>[2],
    ) {
      failure = new ProviderError(kind, `Injected "${kind}" failure`, details);
    },
    clearFailure() {
      failure = null;
    },
  };
}
