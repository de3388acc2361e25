import type { PanelOrientation } from '@/domain/entities/site';
import type { Measurement } from '@/domain/orientation/measurementSession';

import { CalibrationPrompt } from './CalibrationPrompt';
import { DirectionCard } from './DirectionCard';
import { NoDirectionCard } from './NoDirectionCard';
import { TiltCard } from './TiltCard';
import { useFeedback } from './useFeedback';

interface InstrumentsProps {
  measurement: Measurement;
  target: PanelOrientation;
}

export function Instruments({ measurement, target }: InstrumentsProps) {
  useFeedback(measurement);
  const { north, pose } = measurement;
  const directionStatus = pose === 'faceDown' ? pose : north.status;

  if (directionStatus === 'skipped' || directionStatus === 'unavailable') {
    return (
      <>
        <TiltCard
          measurement={measurement}
          targetDeg={target.tiltDeg}
          hasHint
        />
        <NoDirectionCard reason={directionStatus} />
      </>
    );
  }
  return (
    <>
      {north.status === 'valid' && !north.isAccurate && <CalibrationPrompt />}
      {directionStatus === 'valid' ? (
        <DirectionCard
          measurement={measurement}
          targetDeg={target.azimuthDeg}
        />
      ) : (
        <NoDirectionCard reason={directionStatus} />
      )}
      <TiltCard measurement={measurement} targetDeg={target.tiltDeg} />
    </>
  );
}
