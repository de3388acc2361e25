import { useTranslation } from 'react-i18next';

import type { Measurement } from '@/domain/orientation/measurementSession';

/** Returns the text for the hold status and the steadiness of a reading. */
export function useReadingHint({
  holdStatus,
  isSteady,
  pose,
  north,
}: Measurement): string {
  const { t } = useTranslation();
  if (holdStatus !== 'live') return t(`orientation.hint.${holdStatus}`);
  if (!isSteady) return t('orientation.hint.moving');
  if (north.status === 'valid') {
    if (pose === 'flat') return t('orientation.hint.flat');
    if (north.source === 'gyroscope') return t('orientation.hint.carried');
  }
  return t('orientation.hint.steady');
}
