import { createMeasurementSession } from '@/domain/orientation/measurementSession';

import { BERLIN_FIELD, connectPhone } from './connectPhone';

export function startMeasurementSession(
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

export function startSessionWithNorth(settings = {}, options = {}) {
  const { session, phone } = startMeasurementSession(settings, options);
  phone.advanceSeconds(2);
  session.acquireNorth();
  return { session, phone, measurement: phone.advanceSeconds(6) };
}
