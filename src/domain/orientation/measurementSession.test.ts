import { clamp } from 'es-toolkit';

import {
  startMeasurementSession,
  startSessionWithNorth,
} from '@test/orientation/startMeasurementSession';

const COMPASS_CALIBRATION = { hardIronOffsetUt: [62, -140, 385] };

describe('north', () => {
  it('gives no azimuth until the user starts the acquisition', () => {
    const { phone } = startMeasurementSession();

    expect(phone.advanceSeconds(5)).toMatchObject({
      north: { status: 'pending' },
      reading: { azimuthDeg: null },
    });
  });

  it('gives the true azimuth after the acquisition', () => {
    expect(startSessionWithNorth().measurement).toMatchObject({
      north: {
        source: 'compass',
        isAccurate: true,
        uncertaintyDeg: expect.closeTo(3, 0),
      },
      reading: { azimuthDeg: expect.closeTo(180, 0) },
    });
  });

  it('accepts an indoor field, 15% under the model, with less accuracy', () => {
    const { measurement } = startSessionWithNorth({ isIndoors: true });

    expect(measurement.north).toMatchObject({
      source: 'compass',
      isAccurate: false,
      uncertaintyDeg: expect.closeTo(6, 0),
    });
  });

  it.each([{ tiltDeg: 6 }, { hasGyroscope: false }])(
    'reports an uncertainty of 6° for %p',
    settings => {
      const { north } = startSessionWithNorth(settings).measurement;

      expect(north.uncertaintyDeg).toBeCloseTo(6, 0);
    },
  );

  it('does not acquire north in a disturbed field', () => {
    const { measurement } = startSessionWithNorth({ isFieldDisturbed: true });

    expect(measurement.north.status).toBe('disturbed');
  });

  it('carries north by gyroscope onto a panel that disturbs the field', () => {
    const { phone } = startSessionWithNorth();

    const { north, reading } = phone.advanceSeconds(10, {
      isFieldDisturbed: true,
      azimuthDeg: 220,
    });

    expect(north.source).toBe('gyroscope');
    expect(Math.abs(reading.azimuthDeg - 220)).toBeLessThan(1);
  });

  it('rejects an eastward disturbance that keeps norm and dip', () => {
    const overrideSample = ({
      timestampSeconds,
      magneticFieldUt: [x, y, z],
    }) => ({
      magneticFieldUt: [timestampSeconds > 8 ? x + 4 : x, y, z],
    });
    const { phone } = startSessionWithNorth({}, { overrideSample });

    const { north, reading } = phone.advanceSeconds(20);

    expect(north.source).toBe('gyroscope');
    expect(Math.abs(reading.azimuthDeg - 180)).toBeLessThan(1);
  });

  it('does not follow a field that turns gradually by 9°', () => {
    const overrideSample = ({
      timestampSeconds,
      magneticFieldUt: [x, y, z],
    }) => ({
      magneticFieldUt: [x + 0.1 * clamp(timestampSeconds - 8, 0, 30), y, z],
    });
    const { phone } = startSessionWithNorth({}, { overrideSample });

    const { reading } = phone.advanceSeconds(40);

    expect(Math.abs(reading.azimuthDeg - 180)).toBeLessThan(1);
  });

  describe('after 0.3 s of dropped samples', () => {
    const overrideSample = ({ timestampSeconds }) =>
      timestampSeconds > 8.2 && timestampSeconds < 8.5
        ? { timestampSeconds: NaN }
        : {};

    it('expires if the phone was turning', () => {
      const { phone } = startSessionWithNorth({}, { overrideSample });

      phone.startScript('lift');

      expect(phone.advanceSeconds(1).north.status).toBe('expired');
    });

    it('stays valid if the phone was at rest', () => {
      const { phone } = startSessionWithNorth({}, { overrideSample });

      expect(phone.advanceSeconds(1).north.status).toBe('valid');
    });
  });

  it('expires a carried north after half a minute of movement', () => {
    const { phone } = startSessionWithNorth();
    phone.startScript('wobble');

    expect(phone.advanceSeconds(35, { isFieldDisturbed: true })).toMatchObject({
      north: { status: 'expired' },
      reading: { azimuthDeg: null },
    });
  });

  it('expires north when the sensors were interrupted', () => {
    const overrideSample = ({ timestampSeconds }) =>
      timestampSeconds > 9 ? { timestampSeconds: timestampSeconds + 5 } : {};
    const { phone } = startSessionWithNorth({}, { overrideSample });

    expect(phone.advanceSeconds(2).north.status).toBe('expired');
  });

  it('expires north when the gyroscope stops reporting', () => {
    const overrideSample = ({ timestampSeconds }) =>
      timestampSeconds > 9 ? { rotationRateRadps: null } : {};
    const { phone } = startSessionWithNorth({}, { overrideSample });

    expect(phone.advanceSeconds(2).north.status).toBe('expired');
  });

  it('cannot carry north without a gyroscope', () => {
    const { phone } = startSessionWithNorth({ hasGyroscope: false });

    expect(phone.advanceSeconds(1, { isFieldDisturbed: true })).toMatchObject({
      north: { status: 'disturbed' },
      reading: { azimuthDeg: null },
    });
  });

  it('measures tilt only without a magnetometer', () => {
    const { phone } = startMeasurementSession({ hasMagnetometer: false });

    expect(phone.advanceSeconds(2)).toMatchObject({
      north: { status: 'unavailable' },
      reading: { tiltDeg: expect.closeTo(30, 0), azimuthDeg: null },
    });
  });

  it('takes north from a shadow and ignores the disturbed compass', () => {
    const { session, phone } = startMeasurementSession({
      tiltDeg: 0,
      azimuthDeg: 200,
      isFieldDisturbed: true,
    });
    phone.advanceSeconds(3);

    session.setNorthFromSun({ azimuthDeg: 200, elevationDeg: 30 });

    expect(
      phone.advanceSeconds(5, { tiltDeg: 35, azimuthDeg: 150 }),
    ).toMatchObject({
      north: { source: 'sun' },
      reading: { azimuthDeg: expect.closeTo(150, 0) },
    });
  });
});

describe('stored compass calibration', () => {
  function measureWithCalibration(calibration, settings) {
    const { session, phone } = startMeasurementSession(settings);
    session.setCalibration(calibration);
    session.acquireNorth();
    return phone.advanceSeconds(8);
  }

  it('replaces an OS field that fails validation', () => {
    const { reading } = measureWithCalibration(COMPASS_CALIBRATION, {
      hasStaleOsCalibration: true,
    });

    expect(reading.azimuthDeg).toBeCloseTo(180, 0);
  });

  it('does not replace a valid OS field', () => {
    const { reading } = measureWithCalibration(
      { hardIronOffsetUt: [64, -140, 385] },
      {},
    );

    expect(reading.azimuthDeg).toBeCloseTo(180, 0);
  });

  it('is not used when the offset has changed since', () => {
    const { north } = measureWithCalibration(
      { hardIronOffsetUt: [62, -100, 385] },
      { hasStaleOsCalibration: true },
    );

    expect(north.status).toBe('disturbed');
  });
});

describe('pose', () => {
  it('gives the heading and no azimuth when nearly flat', () => {
    const { measurement } = startSessionWithNorth({ tiltDeg: 2, spinDeg: 90 });

    expect(measurement).toMatchObject({
      pose: 'flat',
      bearingDeg: expect.closeTo(270, 0),
      reading: { azimuthDeg: null },
    });
  });

  it('gives no reading when face down', () => {
    const { measurement } = startSessionWithNorth({ isFaceDown: true });

    expect(measurement).toMatchObject({ pose: 'faceDown', reading: null });
  });

  it('reads a facade that overhangs by 2° as 90°', () => {
    const { measurement } = startSessionWithNorth({ tiltDeg: 92 });

    expect(measurement.reading.tiltDeg).toBe(90);
  });
});
