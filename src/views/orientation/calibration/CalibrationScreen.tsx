import { useTranslation } from 'react-i18next';

import { ListFootnote } from '@/components/lists/ListFootnote';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { StackScreen } from '@/components/screens/StackScreen';
import { useAppSelector } from '@/hooks/useStore';
import { selectCalibration } from '@/slices/orientation';
import type { OrientationProps } from '@/views/orientation/routes';
import { useSession } from '@/views/orientation/SessionProvider';
import { useSunAvailability } from '@/views/orientation/useSunAvailability';

export function CalibrationScreen({
  navigation,
}: OrientationProps<'Calibration'>) {
  const { t } = useTranslation();
  const { session, availability } = useSession();
  const { hardIronOffsetUt, surfaceNormal } = useAppSelector(selectCalibration);
  const sunAvailability = useSunAvailability();
  const isSunSuitable = sunAvailability === 'suitable';

  function reacquireNorth() {
    session.discardNorth();
    navigation.popTo('Assistant');
  }

  return (
    <StackScreen title={t('calibration.title')}>
      <ListGroup title={t('calibration.northGroup')}>
        {availability.hasMagnetometer && (
          <ListRow
            icon="compass-outline"
            title={t('orientation.north.findAgain')}
            value={t('orientation.north.pendingTitle')}
            onPress={reacquireNorth}
          />
        )}
        <ListRow
          icon="white-balance-sunny"
          title={t('calibration.sun.title')}
          value={t(
            `calibration.sun.${isSunSuitable ? 'summary' : sunAvailability}`,
          )}
          onPress={
            isSunSuitable
              ? () => navigation.navigate('SunCalibration')
              : undefined
          }
        />
      </ListGroup>
      <ListGroup title={t('calibration.phoneGroup')}>
        {availability.hasMagnetometer && (
          <ListRow
            icon="infinity"
            title={t('calibration.compass.title')}
            value={t(
              `calibration.compass.${hardIronOffsetUt ? 'doneTitle' : 'summary'}`,
            )}
            onPress={() => navigation.navigate('CompassCalibration')}
          />
        )}
        <ListRow
          icon="spirit-level"
          title={t('calibration.level.title')}
          value={t(
            `calibration.level.${surfaceNormal ? 'doneTitle' : 'summary'}`,
          )}
          onPress={() => navigation.navigate('LevelCalibration')}
        />
      </ListGroup>
      <ListFootnote>{t('calibration.limits')}</ListFootnote>
    </StackScreen>
  );
}
