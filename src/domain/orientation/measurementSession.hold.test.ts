import { startSessionWithNorth } from '@test/orientation/startMeasurementSession';

describe('hold', () => {
  const HELD_AT_30_DEG = {
    holdStatus: 'held',
    reading: { tiltDeg: expect.closeTo(30, 0) },
  };

  it('keeps a held reading while the phone moves', () => {
    const { session, phone } = startSessionWithNorth();

    session.holdReading();

    expect(phone.advanceSeconds(5, { tiltDeg: 70 })).toMatchObject(
      HELD_AT_30_DEG,
    );
  });

  it('waits while the phone is still moving', () => {
    const { session, phone } = startSessionWithNorth();
    phone.startScript('wobble');
    phone.advanceSeconds(3);

    session.holdReading();

    expect(phone.advanceSeconds(1).holdStatus).toBe('waiting');
  });

  it('holds the new angle when requested during an adjustment', () => {
    const { session, phone } = startSessionWithNorth({ tiltDeg: 10 });
    phone.advanceSeconds(0.6, { tiltDeg: 30 });

    session.holdReading();

    expect(phone.advanceSeconds(2)).toMatchObject(HELD_AT_30_DEG);
  });

  it('stays live after a lift from the pose in which north was acquired', () => {
    const { phone } = startSessionWithNorth();

    phone.startScript('lift');

    expect(phone.advanceSeconds(0.7).holdStatus).toBe('live');
  });

  it('stays live after a lift from a steady hand', () => {
    const addTremor = ({ timestampSeconds, rotationRateRadps: [x, y, z] }) => ({
      rotationRateRadps: [x + 0.06 * Math.sin(50 * timestampSeconds), y, z],
    });
    const { phone } = startSessionWithNorth(
      { tiltDeg: 10 },
      { overrideSample: addTremor },
    );
    expect(phone.advanceSeconds(6, { tiltDeg: 30 }).isSteady).toBe(true);

    phone.startScript('lift');

    expect(phone.advanceSeconds(0.7).holdStatus).toBe('live');
  });

  it('holds automatically when the phone is lifted from the panel', () => {
    const { phone } = startSessionWithNorth({ tiltDeg: 10 });
    phone.advanceSeconds(4.5, { tiltDeg: 30 });

    phone.startScript('lift');

    expect(phone.advanceSeconds(0.7)).toMatchObject(HELD_AT_30_DEG);
  });

  it('stays live while the panel is adjusted', () => {
    const { phone } = startSessionWithNorth();

    expect(
      phone.advanceSeconds(3, { tiltDeg: 50, azimuthDeg: 200 }).holdStatus,
    ).toBe('live');
  });

  it('follows the phone again after a release', () => {
    const { session, phone } = startSessionWithNorth();
    session.holdReading();
    phone.advanceSeconds(3, { tiltDeg: 50 });

    session.releaseReading();

    expect(phone.advanceSeconds(0.1).reading.tiltDeg).toBeCloseTo(50, 0);
  });
});
