import type { PropsWithChildren } from 'react';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { useSharedValue } from 'react-native-reanimated';

import { createBearingUnwrapper } from '@/domain/angles';
import type {
  MotionSample,
  SensorAvailability,
} from '@/domain/entities/motion';
import type { Coordinates } from '@/domain/entities/site';
import type {
  Measurement,
  MeasurementSession,
} from '@/domain/orientation/measurementSession';
import { createMeasurementSession } from '@/domain/orientation/measurementSession';
import type { ReferenceField } from '@/domain/orientation/referenceField';
import { calculateReferenceField } from '@/domain/orientation/referenceField';
import { roundMeasurement } from '@/domain/orientation/session/rounding';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { selectCalibration } from '@/slices/orientation';

import { useSampleState } from './useSampleState';

interface SessionInputs {
  coordinates: Coordinates;
  availability: SensorAvailability;
}

interface SessionScope extends SessionInputs {
  session: MeasurementSession;
  referenceField: ReferenceField;
  /** Unwrapped, so that an animation crosses north the short way. */
  liveBearingDeg: SharedValue<number>;
  liveTiltDeg: SharedValue<number>;
}

const SessionContext = createContext<SessionScope | null>(null);
const MeasurementContext = createContext<Measurement | null>(null);

/** Runs one measurement session for the assistant and its calibration screens. */
export function SessionProvider({
  coordinates,
  availability,
  children,
}: PropsWithChildren<SessionInputs>) {
  const { clock, device } = useServices();
  const calibration = useAppSelector(selectCalibration);
  const [referenceField] = useState(() =>
    calculateReferenceField(coordinates, clock.getNowMs()),
  );
  const [session] = useState(() =>
    createMeasurementSession({
      referenceField,
      hasMagnetometer: availability.hasMagnetometer,
    }),
  );
  const [unwrapBearing] = useState(createBearingUnwrapper);
  const liveBearingDeg = useSharedValue(0);
  const liveTiltDeg = useSharedValue(0);

  useEffect(() => device.keepScreenAwake(), [device]);
  useEffect(() => session.setCalibration(calibration), [session, calibration]);

  const processSample = useCallback(
    (sample: MotionSample) => {
      const result = session.processSample(sample);
      if (result?.reading) {
        liveBearingDeg.set(unwrapBearing(result.bearingDeg));
        liveTiltDeg.set(result.reading.tiltDeg);
      }
      return result && roundMeasurement(result);
    },
    [session, unwrapBearing, liveBearingDeg, liveTiltDeg],
  );
  const measurement = useSampleState(processSample);

  const scope = useMemo(
    () => ({
      coordinates,
      availability,
      session,
      referenceField,
      liveBearingDeg,
      liveTiltDeg,
    }),
    [
      coordinates,
      availability,
      session,
      referenceField,
      liveBearingDeg,
      liveTiltDeg,
    ],
  );

  return (
    <SessionContext value={scope}>
      <MeasurementContext value={measurement}>{children}</MeasurementContext>
    </SessionContext>
  );
}

export function useSession(): SessionScope {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

/** Rounded for display. Null until the first sample. */
export function useMeasurement(): Measurement | null {
  return useContext(MeasurementContext);
}
