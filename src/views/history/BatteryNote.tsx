import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { useActiveSite } from '@/hooks/useActiveSite';
import { useAppSelector } from '@/hooks/useStore';
import { selectLiveReading } from '@/slices/liveReadings';

/** With a battery, self-supplied energy and export do not sum to production. */
export function BatteryNote() {
  const { t } = useTranslation();
  const site = useActiveSite();
  const reading = useAppSelector(state => selectLiveReading(state, site.id));
  if (!reading || reading.batteryPowerW === null) return null;

  return <AppText variant="caption">{t('history.batteryNote')}</AppText>;
}
