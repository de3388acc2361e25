import type { DateTime } from 'luxon';

import type { RequestPriority } from '@/api/requestQueue';
import type { DateRange } from '@/domain/entities/primitives';

import type { Device } from './accountResponses';
import type { EndpointRequest } from './gateway';
import { DAILY_MAXIMUM_TYPE } from './historyResponses';
import { formatTimestamp } from './plantTime';
import type { Quantity } from './points';
import { DAILY_COUNTERS, DEVICE_TYPES, listPointIds } from './points';

const DAY_QUERY_TYPE = '1';
const ASCENDING_ORDER = 0;

/** One request can name several devices, but only of one type. */
export interface DeviceGroup {
  type: number;
  keys: string[];
}

export function getPlantGroup(plantId: string): DeviceGroup {
  return {
    type: DEVICE_TYPES.plant,
    keys: [`${plantId}_${DEVICE_TYPES.plant}_0_0`],
  };
}

export function getDeviceGroup(devices: Device[], type: number): DeviceGroup {
  return {
    type,
    keys: devices.filter(device => device.type === type).map(({ key }) => key),
  };
}

function formatPointList(
  deviceType: number,
  quantities: readonly Quantity[],
): string {
  return listPointIds(deviceType, quantities)
    .map(pointId => `p${pointId}`)
    .join(',');
}

export function createRealTimeRequest({
  type,
  keys,
}: DeviceGroup): EndpointRequest {
  return {
    endpoint: 'getDeviceRealTimeData',
    priority: 'current',
    fields: {
      device_type: type,
      ps_key_list: keys,
      point_id_list: listPointIds(type).map(String),
    },
  };
}

/** `start` and `end` are inclusive and hold the plant's wall-clock time. */
export function createMinuteHistoryRequest(
  { type, keys }: DeviceGroup,
  start: DateTime,
  end: DateTime,
): EndpointRequest {
  return {
    endpoint: 'getDevicePointMinuteDataList',
    priority: 'history',
    fields: {
      ps_key_list: keys,
      points: formatPointList(type, ['power', ...DAILY_COUNTERS]),
      start_time_stamp: formatTimestamp(start),
      end_time_stamp: formatTimestamp(end),
      minute_interval: 5,
    },
  };
}

export function createDayHistoryRequest(
  { type, keys }: DeviceGroup,
  { from, to }: DateRange,
  priority: RequestPriority,
): EndpointRequest {
  return {
    endpoint: 'getDevicePointsDayMonthYearDataList',
    priority,
    fields: {
      ps_key_list: keys,
      data_point: formatPointList(type, DAILY_COUNTERS),
      query_type: DAY_QUERY_TYPE,
      data_type: DAILY_MAXIMUM_TYPE,
      start_time: from.replaceAll('-', ''),
      end_time: to.replaceAll('-', ''),
      order: ASCENDING_ORDER,
    },
  };
}
