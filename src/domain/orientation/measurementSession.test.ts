import { clamp } from 'es-toolkit';

import { BERLIN_FIELD, connectPhone } from '@test/motion';

import { createMeasurementSession } from './measurementSession';

const COMPASS_CALIBRATION = { hardIronOffsetUt: [62, -140, 385] };

function startSession(
  settings = {},
  { overrideSample = _sample => ({}), ...options } = {},
) {
  const session = createMeasurementSession({
    referenceField: BERLIN_FIELD,
    hasMagnetometer: settings.hasMagnetometer ?? true,
    ...options,
  });
  const phone = connectPhone(
    sample => session.processSample({ ...sample, ...overrideSample(sample) }),
    { tiltDeg: 30, azimuthDeg: 180, ...settings },
  );
  return { session, phone };
}

function startWithNorth(settings = {}, options = {}) {
  const { session, phone } = startSession(settings, options);
  phone.advanceSeconds(2);
  session.acquireNorth();
  return { session, phone, measurement: phone.advanceSeconds(6) };
}

describe('north', () => {
  it('gives no azimuth until the user starts the acquisition', () => {
    const { phone } = startSession();

    expect(phone.advanceSeconds(5)).toMatchObject({
      north: { status: 'pending' },
      reading: { azimuthDeg: null },
    });
  });

  it('gives the true azimuth after the acquisition', () => {
    expect(startWithNorth().measurement).toMatchObject({
      north: {
        source: 'compass',
        isAccurate: true,
        uncertaintyDeg: expect.closeTo(3, 0),
      },
      reading: { azimuthDeg: expect.closeTo(180, 0) },
    });
  });

  it('accepts an indoor field, 15% under the model, with less accuracy', () => {
    const { measurement } = startWithNorth({ isIndoors: true });

    expect(measurement.north).toMatchObject({
      source: 'compass',
      isAccurate: false,
      uncertaintyDeg: expect.closeTo(6, 0),
    });
  });

  it.each([{ tiltDeg: 6 }, { hasGyroscope: false }])(
    'reports an uncertainty of 6° for %p',
    settings => {
      const { north } = startWithNorth(settings).measurement;

      expect(north.uncertaintyDeg).toBeCloseTo(6, 0);
    },
  );

  it('does not acquire north in a disturbed field', () => {
    const { measurement } = startWithNorth({ isFieldDisturbed: true });

    expect(measurement.north.status).toBe('disturbed');
  });

  it('carries north by gyroscope onto a panel that disturbs the field', () => {
    const { phone } = startWithNorth();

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
    const { phone } = startWithNorth({}, { overrideSample });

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
    const { phone } = startWithNorth({}, { overrideSample });

    const { reading } = phone.advanceSeconds(40);

    expect(Math.abs(reading.azimuthDeg - 180)).toBeLessThan(1);
  });

  describe('after 0.3 s of dropped samples', () => {
    const overrideSample = ({ timestampSeconds }) =>
      timestampSeconds > 8.2 && timestampSeconds < 8.5
        ? { timestampSeconds: NaN }
        : {};

    it('expires if the phone was turning', () => {
      const { phone } = startWithNorth({}, { overrideSample });

      phone.startScript('lift');

      expect(phone.advanceSeconds(1).north.status).toBe('expired');
    });

    it('stays valid if the phone was at rest', () => {
      const { phone } = startWithNorth({}, { overrideSample });

      expect(phone.advanceSeconds(1).north.status).toBe('valid');
    });
  });

  it('expires a carried north after half a minute of movement', () => {
    const { phone } = startWithNorth();
    phone.startScript('wobble');

    expect(phone.advanceSeconds(35, { isFieldDisturbed: true })).toMatchObject({
      north: { status: 'expired' },
      reading: { azimuthDeg: null },
    });
  });

  it('expires north when the sensors were interrupted', () => {
    const overrideSample = ({ timestampSeconds }) =>
      timestampSeconds > 9 ? { timestampSeconds: timestampSeconds + 5 } : {};
    const { phone } = startWithNorth({}, { overrideSample });

    expect(phone.advanceSeconds(2).north.status).toBe('expired');
  });

  it('expires north when the gyroscope stops reporting', () => {
    const overrideSample = ({ timestampSeconds }) =>
      timestampSeconds > 9 ? { rotationRateRadps: null } : {};
    const { phone } = startWithNorth({}, { overrideSample });

    expect(phone.advanceSeconds(2).north.status).toBe('expired');
  });

  it('cannot carry north without a gyroscope', () => {
    const { phone } = startWithNorth({ hasGyroscope: false });

    expect(phone.advanceSeconds(1, { isFieldDisturbed: true })).toMatchObject({
      north: { status: 'disturbed' },
      reading: { azimuthDeg: null },
    });
  });

  it('measures tilt only without a magnetometer', () => {
    const { phone } = startSession({ hasMagnetometer: false });

    expect(phone.advanceSeconds(2)).toMatchObject({
      north: { status: 'unavailable' },
      reading: { tiltDeg: expect.closeTo(30, 0), azimuthDeg: null },
    });
  });

  it('takes north from a shadow and ignores the disturbed compass', () => {
    const { session, phone } = startSession({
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
    const { session, phone } = startSession(settings);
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
    const { measurement } = startWithNorth({ tiltDeg: 2, spinDeg: 90 });

    expect(measurement).toMatchObject({
      pose: 'flat',
      bearingDeg: expect.closeTo(270, 0),
      reading: { azimuthDeg: null },
    });
  });

  it('gives no reading when face down', () => {
    const { measurement } = startWithNorth({ isFaceDown: true });

    expect(measurement).toMatchObject({ pose: 'faceDown', reading: null });
  });

  it('reads a facade that overhangs by 2° as 90°', () => {
    const { measurement } = startWithNorth({ tiltDeg: 92 });

    expect(measurement.reading.tiltDeg).toBe(90);
  });
});

describe('hold', () => {
  const HELD_AT_30_DEG = {
    holdStatus: 'held',
    reading: { tiltDeg: expect.closeTo(30, 0) },
  };

  it('keeps a held reading while the phone moves', () => {
    const { session, phone } = startWithNorth();

    session.holdReading();

    expect(phone.advanceSeconds(5, { tiltDeg: 70 })).toMatchObject(
      HELD_AT_30_DEG,
    );
  });

  it('waits while the phone is still moving', () => {
    const { session, phone } = startWithNorth();
    phone.startScript('wobble');
    phone.advanceSeconds(3);

    session.holdReading();

    expect(phone.advanceSeconds(1).holdStatus).toBe('waiting');
  });

  it('holds the new angle when requested during an adjustment', () => {
    const { session, phone } = startWithNorth({ tiltDeg: 10 });
    phone.advanceSeconds(0.6, { tiltDeg: 30 });

    session.holdReading();

    expect(phone.advanceSeconds(2)).toMatchObject(HELD_AT_30_DEG);
  });

  it('stays live after a lift from the pose in which north was acquired', () => {
    const { phone } = startWithNorth();

    phone.startScript('lift');

    expect(phone.advanceSeconds(0.7).holdStatus).toBe('live');
  });

  it('stays live after a lift from a steady hand', () => {
    const addTremor = ({ timestampSeconds, rotationRateRadps: [x, y, z] }) => ({
      rotationRateRadps: [x + 0.06 * Math.sin(50 * timestampSeconds), y, z],
    });
    const { phone } = startWithNorth(
      { tiltDeg: 10 },
      { overrideSample: addTremor },
    );
    expect(phone.advanceSeconds(6, { tiltDeg: 30 }).isSteady).toBe(true);

    phone.startScript('lift');

    expect(phone.advanceSeconds(0.7).holdStatus).toBe('live');
  });

  it('holds automatically when the phone is lifted from the panel', () => {
    const { phone } = startWithNorth({ tiltDeg: 10 });
    phone.advanceSeconds(4.5, { tiltDeg: 30 });

    phone.startScript('lift');

    expect(phone.advanceSeconds(0.7)).toMatchObject(HELD_AT_30_DEG);
  });

  it('stays live while the panel is adjusted', () => {
    const { phone } = startWithNorth();

    expect(
      phone.advanceSeconds(3, { tiltDeg: 50, azimuthDeg: 200 }).holdStatus,
    ).toBe('live');
  });

  it('follows the phone again after a release', () => {
    const { session, phone } = startWithNorth();
    session.holdReading();
    phone.advanceSeconds(3, { tiltDeg: 50 });

    session.releaseReading();

    expect(phone.advanceSeconds(0.1).reading.tiltDeg).toBeCloseTo(50, 0);
  });
});
