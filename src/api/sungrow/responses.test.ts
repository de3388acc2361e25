import {
  buildSungrowPoints,
  buildSungrowRealTimeBody,
} from '@test/servers/sungrowResponses';

import { parseRealTimeData } from './responses';

const CONTEXT = { timeZone: 'Europe/Berlin', hasMeter: true };

function parsePoints(overrides = {}, contextOverrides = {}) {
  const body = buildSungrowRealTimeBody([buildSungrowPoints(overrides)]);
  return parseRealTimeData(body, { ...CONTEXT, ...contextOverrides });
}

it('reads a metered plant without a battery', () => {
  expect(parsePoints()).toEqual({
    ts: '2026-06-15T10:55:00.000Z',
    powerW: 4200,
    loadPowerW: 1500,
    gridPowerW: -2700,
    batteryPowerW: null,
    batterySocPct: null,
    hasMeter: true,
    todayTotals: {
      productionKwh: 12.4,
      consumptionKwh: 9,
      importKwh: 2,
      exportKwh: 5.4,
    },
  });
});

it('discards the grid values of an unmetered plant', () => {
  expect(parsePoints({}, { hasMeter: false })).toMatchObject({
    loadPowerW: null,
    gridPowerW: null,
    todayTotals: { consumptionKwh: null, importKwh: null, exportKwh: null },
  });
});

it.each([null, undefined, '--', '', '-100.0', '1e999'])(
  'reads the counter %p as null',
  value => {
    expect(parsePoints({ p83102: value }).todayTotals.importKwh).toBeNull();
  },
);

it('uses a fallback point when the preferred point has no value', () => {
  expect(parsePoints({ p83033: null, p83067: '3900.0' }).powerW).toBe(3900);
});

it('clamps negative standby power to 0', () => {
  expect(parsePoints({ p83033: '-12.0' }).powerW).toBe(0);
});

it.each(['0.57', '57.0'])(
  'reads the state of charge %s as 57 percent',
  value => {
    expect(parsePoints({ p83334: value }).batterySocPct).toBe(57);
  },
);

it('does not derive grid power while battery power is unknown', () => {
  expect(parsePoints({ p83252: '0.5' }).gridPowerW).toBeNull();
});

it('selects the latest past instant in the repeated hour', () => {
  const nowMs = Date.parse('2025-10-26T01:35:00Z');

  expect(parsePoints({ device_time: '20251026023000' }, { nowMs }).ts).toBe(
    '2025-10-26T01:30:00.000Z',
  );
});

it.each([
  { p83022: null },
  { device_time: null },
  { device_time: '20261340120000' },
])('rejects a row with %j', overrides => {
  expect(() => parsePoints(overrides)).toThrow(
    expect.objectContaining({ kind: 'invalid_response' }),
  );
});

it('reports a key in fail_ps_key_list as plant_not_found', () => {
  const body = buildSungrowRealTimeBody([], ['1_11_0_0']);

  expect(() => parseRealTimeData(body, CONTEXT)).toThrow(
    expect.objectContaining({ kind: 'plant_not_found' }),
  );
});
