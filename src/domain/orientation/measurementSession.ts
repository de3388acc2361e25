import type { MotionSample, SensorCalibration } from '@/domain/entities/motion';
import type { PanelOrientation } from '@/domain/entities/site';
import type { SunPosition } from '@/domain/sun/sunPosition';

import { createFieldSelector } from './calibration/fieldSelector';
import { calculateShadowBearingDeg } from './calibration/sunNorth';
import { createOrientationFilter } from './orientationFilter';
import type { ReferenceField } from './referenceField';
import { createSampleTimer } from './sampleTimer';
import type { Alignment } from './session/alignment';
import { createAlignmentTracker } from './session/alignment';
import { createLiftDetector } from './session/liftDetector';
import { createNorthAcquisition } from './session/northAcquisition';
import type { Observation } from './session/observation';
import { createObserver } from './session/observation';
import type { HoldStatus } from './session/readingHold';
import {
  createReadingHold,
  isObservationComplete,
} from './session/readingHold';
import { hasDirection } from './vectors';

/** While a reading is held, the observation is the held one. */
export interface Measurement extends Observation {
  holdStatus: HoldStatus;
  alignment: Alignment;
}

interface SessionOptions {
  referenceField: ReferenceField;
  hasMagnetometer: boolean;
}

/** The state of one visit to the assistant. Commands apply from the next sample. */
export function createMeasurementSession({
  referenceField,
  hasMagnetometer,
}: SessionOptions) {
  const sampleTimer = createSampleTimer();
  const filter = createOrientationFilter(referenceField);
  const acquisition = createNorthAcquisition(filter, hasMagnetometer);
  const fieldSelector = createFieldSelector(referenceField);
  const observer = createObserver();
  const liftDetector = createLiftDetector();
  const alignmentTracker = createAlignmentTracker();
  let hold = createReadingHold();
  let target: PanelOrientation | null = null;

  /** Returns null for a sample without a usable acceleration. */
  function processSample(sample: MotionSample): Measurement | null {
    if (!hasDirection(sample.accelerationMps2)) return null;

    const intervalSeconds = sampleTimer.measureSeconds(sample.timestampSeconds);
    const estimate = filter.processSample({
      ...sample,
      magneticFieldUt: fieldSelector.selectField(sample),
    });

    acquisition.processEstimate(estimate, intervalSeconds);
    const north = acquisition.describeNorth(estimate);
    // The choice of field holds while north does: the array distorts both.
    if (north.status !== 'valid') {
      fieldSelector.validateFields(sample, intervalSeconds);
    }

    const observation = hold.applyHold(
      observer.observeEstimate(estimate, north, intervalSeconds),
      {
        isAtRest: estimate.motionMode !== 'motion',
        isLifted: liftDetector.detectLift(sample, intervalSeconds),
      },
      intervalSeconds,
    );
    return {
      ...observation,
      holdStatus: hold.getStatus(),
      alignment: alignmentTracker.trackAlignment(
        {
          reading: observation.reading,
          isSteady: isObservationComplete(observation),
        },
        target,
        intervalSeconds,
      ),
    };
  }

  function releaseReading(): void {
    hold = createReadingHold();
  }

  return {
    processSample,
    releaseReading,
    holdReading: () => hold.requestHold(),
    skipNorth: () => acquisition.clearNorth('skipped'),
    discardNorth(): void {
      releaseReading();
      acquisition.clearNorth('pending');
    },
    acquireNorth(): void {
      releaseReading();
      acquisition.startAcquisition();
    },
    /** The phone's top edge must point along a shadow, away from the sun. */
    setNorthFromSun(sun: SunPosition): void {
      releaseReading();
      acquisition.setHeadingFromSun(calculateShadowBearingDeg(sun));
    },
    setTarget(orientation: PanelOrientation | null): void {
      target = orientation;
    },
    setCalibration({
      hardIronOffsetUt,
      surfaceNormal,
    }: SensorCalibration): void {
      fieldSelector.setOffset(hardIronOffsetUt);
      filter.setSurfaceNormal(surfaceNormal);
    },
  };
}

export type MeasurementSession = ReturnType<typeof createMeasurementSession>;
