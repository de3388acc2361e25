import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import type { PanelOrientation } from '@/domain/entities/site';
import type { Measurement } from '@/domain/orientation/measurementSession';
import type { OrientationNavigation } from '@/views/orientation/routes';

import { DirectionCard } from './DirectionCard';
import { NoDirectionCard } from './NoDirectionCard';
import { TiltCard } from './TiltCard';
import { useFeedback } from './useFeedback';
import { useHint } from './useHint';

interface InstrumentsProps {
  measurement: Measurement;
  target: PanelOrientation;
}

export function Instruments({ measurement, target }: InstrumentsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<OrientationNavigation>();
  const hint = useHint(measurement);
  useFeedback(measurement);
  const { north, pose } = measurement;
  const directionStatus = pose === 'faceDown' ? pose : north.status;

  return (
    <>
      {north.status === 'valid' && !north.isAccurate && (
        <Notice
          tone="warning"
          title={t('orientation.accuracy.lowTitle')}
          body={t('orientation.accuracy.lowBody')}
          action={{
            label: t('calibration.compass.title'),
            onPress: () => navigation.navigate('CompassCalibration'),
          }}
        />
      )}
      {directionStatus === 'valid' ? (
        <DirectionCard
          measurement={measurement}
          targetDeg={target.azimuthDeg}
        />
      ) : (
        <NoDirectionCard reason={directionStatus} hint={hint} />
      )}
      <TiltCard measurement={measurement} targetDeg={target.tiltDeg} />
    </>
  );
}
