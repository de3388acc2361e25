import { vec3 } from 'gl-matrix';

import { createCompassSweep } from '@/domain/orientation/calibration/compassSweep';
import { fitHardIron } from '@/domain/orientation/calibration/fitHardIron';
import { createMeasurementSession } from '@/domain/orientation/measurementSession';
import { calculateReferenceField } from '@/domain/orientation/referenceField';

import {
  calculateRmse,
  GRENOBLE_FIELD,
  listRecordings,
  manifest,
  readRecording,
} from './orientationReplay';
import { readSampleText } from './samples';

function replaySession(fileName) {
  const session = createMeasurementSession({
    referenceField: GRENOBLE_FIELD,
    hasMagnetometer: true,
  });
  session.acquireNorth();
  return readRecording(fileName).map(row => {
    const { north, reading } = session.processSample(row);
    return {
      ...row,
      northStatus: north.status,
      azimuthDeg: reading?.azimuthDeg ?? null,
    };
  });
}

function convertDecimalYearToMs(decimalYear) {
  const year = Math.floor(decimalYear);
  return (
    Date.UTC(year) +
    (decimalYear - year) * (Date.UTC(year + 1) - Date.UTC(year))
  );
}

describe.each(listRecordings('phone_sweep'))('%s', fileName => {
  const rows = readRecording(fileName);
  const sphereCentreUt = manifest[fileName].hard_iron_sphere_ut;
  const ellipsoidCentreUt = manifest[fileName].hard_iron_ellipsoid_ut;

  it('gives the reference sphere fit within 1 µT', () => {
    const { offsetUt } = fitHardIron(rows.map(row => row.rawMagneticFieldUt));

    expect(vec3.distance(offsetUt, sphereCentreUt)).toBeLessThan(1);
  });

  it('is accepted by the guided sweep, within 1 µT of the reference ellipsoid fit', () => {
    const sweep = createCompassSweep(GRENOBLE_FIELD.fieldNormUt);

    const verdict = rows.map(sweep.processSample).at(-1);

    expect(verdict.status).toBe('accepted');
    expect(vec3.distance(verdict.offsetUt, ellipsoidCentreUt)).toBeLessThan(1);
  });
});

it.each(listRecordings('phone_undisturbed'))(
  'acquires north in the indoor field of %s',
  fileName => {
    const firstValidRow = replaySession(fileName).find(
      row => row.northStatus === 'valid',
    );

    expect(firstValidRow.timestampSeconds).toBeLessThan(15);
  },
);

it.each(listRecordings('phone_undisturbed'))(
  'keeps the acquired north of %s within 6.5°',
  fileName => {
    const rows = replaySession(fileName).filter(row => row.azimuthDeg !== null);

    expect(calculateRmse(rows).azimuthDeg).toBeLessThanOrEqual(6.5);
  },
);

it.each(listRecordings('phone_rest'))(
  'refuses the 34 µT field of %s',
  fileName => {
    expect(replaySession(fileName).at(-1).northStatus).toBe('disturbed');
  },
);

it('matches the 100 WMM2025 test values', () => {
  const rows = readSampleText('orientation', 'WMM2025_TEST_VALUES.txt')
    .split('\n')
    .filter(line => /^\s*\d/.test(line))
    .map(line => line.trim().split(/\s+/).map(Number));

  expect(rows).toHaveLength(100);
  for (const row of rows) {
    const [year, altitudeKm, lat, lon, declinationDeg, dipDeg] = row;
    const normNt = row[10];

    expect(
      calculateReferenceField(
        { lat, lon },
        convertDecimalYearToMs(year),
        altitudeKm,
      ),
    ).toEqual({
      declinationDeg: expect.closeTo(declinationDeg, 1),
      fieldDipDeg: expect.closeTo(dipDeg, 1),
      fieldNormUt: expect.closeTo(normNt / 1000, 2),
    });
  }
});
