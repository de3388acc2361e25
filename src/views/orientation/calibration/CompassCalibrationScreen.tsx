import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/buttons/PillButton';
import { Notice } from '@/components/feedback/Notice';
import { StackScreen } from '@/components/screens/StackScreen';
import { createCompassSweep } from '@/domain/orientation/calibration/compassSweep';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { updateCalibration } from '@/slices/orientation';
import { Instruction } from '@/views/orientation/Instruction';
import type { OrientationProps } from '@/views/orientation/routes';
import { useSession } from '@/views/orientation/SessionProvider';
import { useSampleState } from '@/views/orientation/useSampleState';

import { CalibrationResultScreen } from './CalibrationResultScreen';
import { SweepProgress } from './SweepProgress';

export function CompassCalibrationScreen({
  navigation,
}: OrientationProps<'CompassCalibration'>) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const { session, referenceField } = useSession();
  const createSweep = () => createCompassSweep(referenceField.fieldNormUt);
  const [sweep, setSweep] = useState(createSweep);
  const state = useSampleState(sweep.processSample) ?? sweep.getState();

  useEffect(() => {
    if (state.status !== 'accepted') return;
    dispatch(updateCalibration({ hardIronOffsetUt: state.offsetUt }));
    session.discardNorth();
    haptics.playSuccess();
  }, [state, dispatch, session, haptics]);

  const openAssistant = () => navigation.popTo('Assistant');

  if (state.status !== 'sweeping') {
    const isAccepted = state.status === 'accepted';
    return (
      <CalibrationResultScreen
        screenTitle={t('calibration.compass.title')}
        isAccepted={isAccepted}
        acceptedTitle={t('calibration.compass.doneTitle')}
        body={t(
          `calibration.compass.${isAccepted ? state.quality : state.reason}`,
        )}
        onRetry={() => setSweep(createSweep())}
        onDone={openAssistant}
      />
    );
  }
  return (
    <StackScreen
      title={t('calibration.compass.title')}
      footer={
        <PillButton
          variant="tonal"
          label={t('common.cancel')}
          onPress={openAssistant}
        />
      }
    >
      <Instruction
        illustration={<SweepProgress progressPct={state.progressPct} />}
        title={t('calibration.compass.sweepTitle')}
        body={t('calibration.compass.sweepBody')}
      />
      <Notice
        tone="warning"
        icon="magnet"
        title={t('calibration.compass.metalTitle')}
        body={t('calibration.compass.metalBody')}
      />
    </StackScreen>
  );
}
