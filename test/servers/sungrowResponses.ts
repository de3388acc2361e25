export type SungrowFields = Record<string, unknown>;

export const SUNGROW_PLANT_ID = '5170042';
export const SUNGROW_PLANT_KEY = `${SUNGROW_PLANT_ID}_11_0_0`;

export function buildSungrowBody(data: unknown) {
  return { result_code: '1', result_msg: 'success', result_data: data };
}

export function buildSungrowError(code: string, message?: string) {
  return { result_code: code, result_msg: message, result_data: null };
}

export function buildSungrowPlant(
  overrides: SungrowFields = {},
): SungrowFields {
  return {
    ps_id: Number(SUNGROW_PLANT_ID),
    ps_name: 'Orchard House',
    ps_current_time_zone: 'GMT+2',
    total_capcity: { unit: 'kWp', value: '8.4' },
    ...overrides,
  };
}

export function buildSungrowDevice(type: number, deviceCode = 1) {
  return {
    ps_key: `${SUNGROW_PLANT_ID}_${type}_${deviceCode}_1`,
    device_type: type,
  };
}

/**
 * 4.2 kW with a load of 1.5 kW at 12:55. Today's production is 12.4 kWh,
 * consumption 9 kWh, import 2 kWh and export 5.4 kWh.
 */
export function buildSungrowPoints(
  overrides: SungrowFields = {},
): SungrowFields {
  return {
    ps_key: SUNGROW_PLANT_KEY,
    device_time: '20260615125500',
    p83033: '4200.0',
    p83106: '1500.0',
    p83022: '12400.0',
    p83118: '9000.0',
    p83102: '2000.0',
    p83072: '5400.0',
    ...overrides,
  };
}

export function buildSungrowRealTimeBody(
  rows: SungrowFields[],
  unknownKeys: string[] = [],
) {
  return buildSungrowBody({
    device_point_list: rows.map(row => ({ device_point: row })),
    fail_ps_key_list: unknownKeys,
  });
}

/** `timestamp` is `yyyyMMddHHmmss` for a minute row and `yyyyMMdd` for a day row. */
export function buildSungrowHistoryRow(
  timestamp: string,
  fields: SungrowFields,
): SungrowFields {
  return { ps_key: SUNGROW_PLANT_KEY, time_stamp: timestamp, ...fields };
}
