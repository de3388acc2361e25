import { z } from 'zod';

import type { Plant } from '@/api/InverterProvider';
import { parseWithSchema, sanitizeProviderMessage } from '@/api/parseResponse';
import { ProviderError } from '@/api/ProviderError';
import { HEADER_VALUE_PATTERN } from '@/api/sendRequest';

import { parseResultData } from './envelope';
import { parseUtcOffsetMinutes } from './plantTime';
import { codeSchema, parseMeasurement } from './values';

const LOGIN_SUCCESS_STATE = '1';

const WATTS_BY_CAPACITY_UNIT = new Map([
  ['W', 1],
  ['Wp', 1],
  ['kW', 1e3],
  ['kWp', 1e3],
  ['MW', 1e6],
  ['MWp', 1e6],
]);

export interface SungrowPlant extends Plant {
  /** Includes daylight saving time. Null when it is absent or unreadable. */
  utcOffsetMinutes: number | null;
}

export interface Device {
  /** Sungrow's `ps_key`. */
  key: string;
  type: number;
}

export interface Page<Row> {
  rows: Row[];
  /** Of all pages together. */
  totalRowCount: number;
}

const loginSchema = z.object({
  login_state: codeSchema,
  token: z.unknown().optional(),
  msg: z.unknown().optional(),
});

const tokenSchema = z.string().regex(HEADER_VALUE_PATTERN);

const capacitySchema = z.object({ unit: z.string(), value: z.unknown() });

const plantSchema = z.object({
  ps_id: codeSchema,
  ps_name: z.string().trim().catch(''),
  ps_current_time_zone: z.string().catch(''),
  total_capcity: capacitySchema.catch({ unit: '', value: null }),
});

const deviceSchema = z.object({ ps_key: z.string(), device_type: codeSchema });

function parsePage<RowSchema extends z.ZodType>(
  rowSchema: RowSchema,
  body: unknown,
  description: string,
): Page<z.output<RowSchema>> {
  const pageSchema = z.object({
    pageList: z.array(rowSchema).nullish(),
    rowCount: z.unknown().optional(),
  });
  const { pageList, rowCount } = parseResultData(pageSchema, body, description);
  const rows = pageList ?? [];
  return { rows, totalRowCount: parseMeasurement(rowCount) ?? rows.length };
}

function convertToKwp({ unit, value }: z.infer<typeof capacitySchema>) {
  const capacity = parseMeasurement(value);
  const wattsPerUnit = WATTS_BY_CAPACITY_UNIT.get(unit);
  if (capacity === null || capacity <= 0 || wattsPerUnit === undefined)
    return null;
  return Math.round(capacity * wattsPerUnit) / 1000;
}

/** A rejected login also has the result code of a success. */
export function parseLoginToken(body: unknown): string {
  const login = parseResultData(loginSchema, body, 'login');
  if (login.login_state !== LOGIN_SUCCESS_STATE) {
    throw new ProviderError(
      'auth',
      `Sungrow rejected the login with login_state ${login.login_state}`,
      {
        providerMessage: sanitizeProviderMessage(login.msg),
      },
    );
  }
  return parseWithSchema(tokenSchema, login.token, 'Sungrow token');
}

export function parsePlantPage(body: unknown): Page<SungrowPlant> {
  const { rows, totalRowCount } = parsePage(plantSchema, body, 'plant list');
  const plants = rows.map(row => ({
    id: row.ps_id,
    name: row.ps_name === '' ? row.ps_id : row.ps_name,
    capacityKwp: convertToKwp(row.total_capcity),
    utcOffsetMinutes: parseUtcOffsetMinutes(row.ps_current_time_zone),
  }));
  return { rows: plants, totalRowCount };
}

export function parseDevicePage(body: unknown): Page<Device> {
  const { rows, totalRowCount } = parsePage(deviceSchema, body, 'device list');
  const devices = rows.map(row => ({
    key: row.ps_key,
    type: Number(row.device_type),
  }));
  return { rows: devices, totalRowCount };
}
