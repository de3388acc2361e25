import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/buttons/PillButton';
import { Badge } from '@/components/feedback/Badge';
import { Notice } from '@/components/feedback/Notice';
import { StackScreen } from '@/components/screens/StackScreen';
import type { MotionSample } from '@/domain/entities/motion';
import { MAX_SIGHTING_TILT_DEG } from '@/domain/orientation/calibration/sunNorth';
import { createOrientationFilter } from '@/domain/orientation/orientationFilter';
import { getSunPosition } from '@/domain/sun/sunPosition';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { Instruction } from '@/views/orientation/Instruction';
import type { OrientationProps } from '@/views/orientation/routes';
import { useSession } from '@/views/orientation/SessionProvider';
import { useSampleState } from '@/views/orientation/useSampleState';
import { useSunAvailability } from '@/views/orientation/useSunAvailability';

import { ShadowIllustration } from './calibrationIllustrations';

/** Uses a filter of its own, because the session may be holding a reading. */
function usePhoneTiltDeg(): number | null {
  const { referenceField } = useSession();
  const measureTiltDeg = useMemo(() => {
    const filter = createOrientationFilter(referenceField);
    return (sample: MotionSample) =>
      Math.round(filter.processSample(sample).tiltDeg);
  }, [referenceField]);
  return useSampleState(measureTiltDeg);
}

export function SunCalibrationScreen({
  navigation,
}: OrientationProps<'SunCalibration'>) {
  const { t } = useTranslation();
  const { formatDegrees } = useFormatters();
  const { clock, haptics } = useServices();
  const { session, coordinates } = useSession();
  const sunAvailability = useSunAvailability();
  const tiltDeg = usePhoneTiltDeg();
  const isFlat = tiltDeg !== null && tiltDeg <= MAX_SIGHTING_TILT_DEG;

  function setNorth() {
    session.setNorthFromSun(getSunPosition(clock.getNowMs(), coordinates));
    haptics.playSelection();
    navigation.popTo('Assistant');
  }

  return (
    <StackScreen
      title={t('calibration.sun.title')}
      footer={
        <PillButton
          size="large"
          label={t('calibration.sun.set')}
          disabled={!isFlat || sunAvailability !== 'suitable'}
          onPress={setNorth}
        />
      }
    >
      <Instruction
        illustration={<ShadowIllustration />}
        title={t('calibration.sun.alignTitle')}
        body={t('calibration.sun.alignBody')}
      >
        <Badge
          tone={isFlat ? 'success' : 'warning'}
          icon="spirit-level"
          label={
            isFlat
              ? t('calibration.sun.flat')
              : t('calibration.sun.notFlat', { angle: formatDegrees(tiltDeg) })
          }
        />
      </Instruction>
      {sunAvailability === 'suitable' ? (
        <Notice
          icon="timer-outline"
          title={t('calibration.sun.limitTitle')}
          body={t('calibration.sun.limitBody')}
        />
      ) : (
        <Notice
          tone="warning"
          title={t(`calibration.sun.${sunAvailability}`)}
        />
      )}
    </StackScreen>
  );
}
