import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/buttons/PillButton';
import type { Measurement } from '@/domain/orientation/measurementSession';
import { isAligned } from '@/domain/orientation/session/alignment';
import { isNorthResolved } from '@/domain/orientation/session/northAcquisition';
import type { PanelReading } from '@/domain/orientation/session/observation';
import { roundReading } from '@/domain/orientation/session/rounding';
import { useSession } from '@/views/orientation/SessionProvider';

interface MainActionProps {
  measurement: Measurement;
  saveLabel: string;
  onSave: (reading: PanelReading) => void;
}

/** The next step of the measurement, as one button large enough for gloves. */
export function MainAction({
  measurement,
  saveLabel,
  onSave,
}: MainActionProps) {
  const { t } = useTranslation();
  const { session } = useSession();
  const { north, reading, holdStatus, alignment } = measurement;

  if (north.status === 'disturbed') {
    return (
      <PillButton
        size="large"
        label={t('orientation.north.skip')}
        onPress={session.skipNorth}
      />
    );
  }
  if (!isNorthResolved(north)) {
    return (
      <PillButton
        size="large"
        label={t('orientation.north.find')}
        loading={north.status === 'acquiring'}
        onPress={session.acquireNorth}
      />
    );
  }
  if (holdStatus === 'waiting') {
    return (
      <PillButton
        size="large"
        variant="tonal"
        label={t('common.cancel')}
        onPress={session.releaseReading}
      />
    );
  }
  if (reading === null || (holdStatus === 'live' && !isAligned(alignment))) {
    return (
      <PillButton
        size="large"
        label={t('orientation.hold')}
        disabled={reading === null}
        onPress={session.holdReading}
      />
    );
  }
  return (
    <>
      {holdStatus === 'held' && (
        <PillButton
          size="small"
          variant="tonal"
          icon="refresh"
          label={t('orientation.measureAgain')}
          onPress={session.releaseReading}
        />
      )}
      <PillButton
        size="large"
        variant={isAligned(alignment) ? 'success' : 'primary'}
        label={saveLabel}
        onPress={() => {
          session.holdReading();
          onSave(roundReading(reading));
        }}
      />
    </>
  );
}
