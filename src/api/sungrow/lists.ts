import type { InverterAccount, PlantConnection } from '@/api/InverterProvider';
import { ProviderError } from '@/api/ProviderError';

import type { Device, Page, SungrowPlant } from './accountResponses';
import { parseDevicePage, parsePlantPage } from './accountResponses';
import type { SungrowClient } from './createSungrowClient';

const PAGE_SIZE = 100;

/** Bounds the requests that a wrong `rowCount` can cause. */
const MAX_PAGE_COUNT = 50;

/** Without `valid_flag`, Sungrow lists only the plants in normal state. */
const LISTED_PLANT_STATES = '1,3';

async function fetchAllPages<Row>(
  fetchPage: (pageNumber: number) => Promise<Page<Row>>,
): Promise<Row[]> {
  const allRows: Row[] = [];
  for (let pageNumber = 1; pageNumber <= MAX_PAGE_COUNT; pageNumber++) {
    const { rows, totalRowCount } = await fetchPage(pageNumber);
    allRows.push(...rows);
    if (rows.length === 0 || allRows.length >= totalRowCount) return allRows;
  }
  throw new ProviderError(
    'invalid_response',
    `Sungrow list has more than ${MAX_PAGE_COUNT} pages`,
  );
}

export function fetchPlants(
  client: SungrowClient,
  account: InverterAccount,
): Promise<SungrowPlant[]> {
  return fetchAllPages(async pageNumber => {
    const envelope = await client.callEndpoint(account, {
      endpoint: 'getPowerStationList',
      priority: 'current',
      fields: {
        curPage: pageNumber,
        size: PAGE_SIZE,
        valid_flag: LISTED_PLANT_STATES,
      },
    });
    return parsePlantPage(envelope);
  });
}

export function fetchDevices(
  client: SungrowClient,
  connection: PlantConnection,
): Promise<Device[]> {
  return fetchAllPages(async pageNumber => {
    const envelope = await client.callEndpoint(connection, {
      endpoint: 'getDeviceList',
      priority: 'current',
      fields: {
        curPage: pageNumber,
        size: PAGE_SIZE,
        ps_id: connection.plantId,
      },
    });
    return parseDevicePage(envelope);
  });
}
