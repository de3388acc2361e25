import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Skeleton } from '@/components/feedback/Skeleton';
import { StackScreen } from '@/components/screens/StackScreen';

const SENSOR_TIMEOUT_MS = 4000;

interface SensorFallbackScreenProps {
  isWaiting: boolean;
  onOpenSiteForm: () => void;
}

/** A sensor that is still awaited after the timeout counts as unavailable. */
export function SensorFallbackScreen({
  isWaiting,
  onOpenSiteForm,
}: SensorFallbackScreenProps) {
  const { t } = useTranslation();
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), SENSOR_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <StackScreen title={t('orientation.title')}>
      {isWaiting && !hasTimedOut ? (
        <Skeleton height={560} label={t('common.loading')} />
      ) : (
        <EmptyState
          illustration="panel"
          title={t('orientation.noSensor.title')}
          message={t('orientation.noSensor.body')}
          action={{ label: t('siteForm.editTitle'), onPress: onOpenSiteForm }}
        />
      )}
    </StackScreen>
  );
}
