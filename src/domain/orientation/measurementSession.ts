import type { MotionSample, SensorCalibration } from '@/domain/entities/motion';
import type { PanelOrientation } from '@/domain/entities/site';
import type { SunPosition } from '@/domain/sun/sunPosition';

import type { FieldSelector } from './calibration/fieldSelector';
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
import { createReadingHold } from './session/readingHold';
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
  const observer = createObserver();
  const liftDetector = createLiftDetector();
  const alignmentTracker = createAlignmentTracker();
  let hold = createReadingHold();
  let fieldSelector: FieldSelector | null = null;
  let target: PanelOrientation | null = null;

  /** Returns null for a sample without a usable acceleration. */
  function processSample(sample: MotionSample): Measurement | null {
    if (!hasDirection(sample.accelerationMps2)) return null;

    const intervalSeconds = sampleTimer.measureSeconds(sample.timestampSeconds);
    const estimate = filter.processSample(
      fieldSelector
        ? { ...sample, magneticFieldUt: fieldSelector.selectField(sample) }
        : sample,
    );
    // The choice is final once north is locked: the array distorts both fields.
    if (estimate.northMode !== 'locked')
      fieldSelector?.validateFields(sample, intervalSeconds);

    acquisition.processEstimate(estimate, intervalSeconds);
    const north = acquisition.describeNorth(estimate);
    const observation = hold.applyHold(
      observer.observeEstimate(estimate, north, intervalSeconds),
      liftDetector.detectLift(sample, intervalSeconds),
      intervalSeconds,
    );
    return {
      ...observation,
      holdStatus: hold.getStatus(),
      alignment: alignmentTracker.trackAlignment(
        observation,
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
    skipNorth: acquisition.skipAcquisition,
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
    setCompassCalibration(compass: SensorCalibration['compass']): void {
      fieldSelector =
        compass &&
        createFieldSelector(referenceField, compass.hardIronOffsetUt);
    },
    setLevelCalibration(level: SensorCalibration['level']): void {
      filter.setSurfaceNormal(level && level.surfaceNormal);
    },
  };
}

export type MeasurementSession = ReturnType<typeof createMeasurementSession>;
