import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/buttons/PillButton';
import { Badge } from '@/components/feedback/Badge';
import { StackScreen } from '@/components/screens/StackScreen';
import { createLevelCalibration } from '@/domain/orientation/calibration/levelCalibration';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { updateCalibration } from '@/slices/orientation';
import { Instruction } from '@/views/orientation/Instruction';
import type { OrientationProps } from '@/views/orientation/routes';
import { useSession } from '@/views/orientation/SessionProvider';
import { useSampleState } from '@/views/orientation/useSampleState';

import { LevelIllustration } from './calibrationIllustrations';
import { CalibrationResultScreen } from './CalibrationResultScreen';

export function LevelCalibrationScreen({
  navigation,
}: OrientationProps<'LevelCalibration'>) {
  const { t } = useTranslation();
  const { formatDegrees } = useFormatters();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const { session } = useSession();
  const [calibration, setCalibration] = useState(createLevelCalibration);
  const state =
    useSampleState(calibration.processSample) ?? calibration.getState();

  useEffect(() => {
    if (state.status !== 'accepted') return;
    dispatch(updateCalibration({ surfaceNormal: state.surfaceNormal }));
    session.releaseReading();
    haptics.playSuccess();
  }, [state, dispatch, session, haptics]);

  if (state.status === 'accepted' || state.status === 'rejected') {
    return (
      <CalibrationResultScreen
        screenTitle={t('calibration.level.title')}
        isAccepted={state.status === 'accepted'}
        acceptedTitle={t('calibration.level.doneTitle')}
        body={
          state.status === 'accepted'
            ? t('calibration.level.doneBody', {
                angle: formatDegrees(state.correctionDeg, 1),
              })
            : t(`calibration.level.${state.reason}`)
        }
        onRetry={() => setCalibration(createLevelCalibration())}
        onDone={() => navigation.popTo('Assistant')}
      />
    );
  }

  const isMeasuring = state.status === 'measuring';
  const step = state.readingNumber === 1 ? 'first' : 'second';
  return (
    <StackScreen
      title={t('calibration.level.title')}
      footer={
        <PillButton
          size="large"
          label={t(`calibration.level.${isMeasuring ? 'measuring' : 'read'}`)}
          loading={isMeasuring}
          onPress={calibration.startReading}
        />
      }
    >
      <Instruction
        illustration={<LevelIllustration isTurned={step === 'second'} />}
        title={t(`calibration.level.${step}Title`)}
        body={t(`calibration.level.${step}Body`)}
      >
        <Badge
          label={t('calibration.level.step', { step: state.readingNumber })}
        />
      </Instruction>
    </StackScreen>
  );
}
