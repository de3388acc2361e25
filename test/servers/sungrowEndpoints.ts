import { groupBy, mapValues, pick } from 'es-toolkit';
import { DateTime } from 'luxon';

import type { SungrowFields } from './sungrowResponses';
import {
  buildSungrowBody,
  buildSungrowError,
  buildSungrowRealTimeBody,
} from './sungrowResponses';

const MAX_SPAN_DAYS = 100;

export interface SungrowData {
  plants: SungrowFields[];
  devices: SungrowFields[];
  realTimeRows: SungrowFields[];
  minuteRows: SungrowFields[];
  dayRows: SungrowFields[];
  maxWindowMinutes: number;
}

/** Each endpoint uses some of them. */
export interface SungrowRequestFields extends SungrowFields {
  curPage: number;
  size: number;
  ps_key_list: string[];
  point_id_list: string[];
  points: string;
  start_time_stamp: string;
  end_time_stamp: string;
  data_point: string;
  data_type: string;
  start_time: string;
  end_time: string;
  api_key_param?: { nonce: string; timestamp: string };
}

function measureSpan(start: string, end: string, format: string) {
  const parseTime = (text: string) =>
    DateTime.fromFormat(text, format, { zone: 'utc' });
  return parseTime(end).diff(parseTime(start));
}

function selectRowsByKey(
  rows: SungrowFields[],
  keys: string[],
  start: string,
  end: string,
) {
  const selectedRows = rows.filter(
    row =>
      keys.includes(String(row.ps_key)) &&
      String(row.time_stamp) >= start &&
      String(row.time_stamp) <= end,
  );
  return groupBy(selectedRows, row => String(row.ps_key));
}

function createPage(
  rows: SungrowFields[],
  { curPage, size }: SungrowRequestFields,
) {
  return buildSungrowBody({
    rowCount: rows.length,
    pageList: rows.slice((curPage - 1) * size, curPage * size),
  });
}

function createRealTimeData(data: SungrowData, fields: SungrowRequestFields) {
  const names = [
    'ps_key',
    'device_time',
    ...fields.point_id_list.map(id => `p${id}`),
  ];
  const rows = data.realTimeRows.filter(row =>
    fields.ps_key_list.includes(String(row.ps_key)),
  );
  return buildSungrowRealTimeBody(
    rows.map(row =>
      Object.fromEntries(names.map(name => [name, row[name] ?? null])),
    ),
    fields.ps_key_list.filter(key => !rows.some(row => row.ps_key === key)),
  );
}

function createMinuteHistory(data: SungrowData, fields: SungrowRequestFields) {
  const { start_time_stamp: start, end_time_stamp: end } = fields;
  if (
    measureSpan(start, end, 'yyyyMMddHHmmss').as('minutes') >
    data.maxWindowMinutes
  ) {
    return buildSungrowError('010');
  }
  const names = ['time_stamp', ...fields.points.split(',')];
  const rowsByKey = selectRowsByKey(
    data.minuteRows,
    fields.ps_key_list,
    start,
    end,
  );
  return buildSungrowBody(
    mapValues(rowsByKey, rows => rows.map(row => pick(row, names))),
  );
}

function createDayHistory(data: SungrowData, fields: SungrowRequestFields) {
  const { start_time: start, end_time: end } = fields;
  if (measureSpan(start, end, 'yyyyMMdd').as('days') >= MAX_SPAN_DAYS) {
    return buildSungrowError('010');
  }
  const listEntries = (rows: SungrowFields[], point: string) =>
    rows
      .filter(row => point in row)
      .map(row => ({
        time_stamp: row.time_stamp,
        [fields.data_type]: row[point],
      }));
  const points = fields.data_point.split(',');
  const rowsByKey = selectRowsByKey(
    data.dayRows,
    fields.ps_key_list,
    start,
    end,
  );
  return buildSungrowBody(
    mapValues(rowsByKey, rows =>
      Object.fromEntries(
        points.map(point => [point, listEntries(rows, point)]),
      ),
    ),
  );
}

/** Returns the response body for a request with a valid token. */
export function createEndpointBody(
  data: SungrowData,
  endpoint: string,
  fields: SungrowRequestFields,
) {
  switch (endpoint) {
    case 'getPowerStationList':
      return createPage(data.plants, fields);
    case 'getDeviceList':
      return createPage(data.devices, fields);
    case 'getDeviceRealTimeData':
      return createRealTimeData(data, fields);
    case 'getDevicePointMinuteDataList':
      return createMinuteHistory(data, fields);
    case 'getDevicePointsDayMonthYearDataList':
      return createDayHistory(data, fields);
    default:
      return buildSungrowError('E996');
  }
}
