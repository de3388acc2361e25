import { useTranslation } from 'react-i18next';

import { ProgressCard } from '@/components/feedback/ProgressCard';
import { useAppSelector } from '@/hooks/useStore';
import { selectRecalculationProgress } from '@/slices/syncActivity';

export function RecalculationProgress({ siteId }: { siteId: string }) {
  const { t } = useTranslation();
  const progress = useAppSelector(state =>
    selectRecalculationProgress(state, siteId),
  );
  if (progress === null) return null;

  return (
    <ProgressCard
      label={t('tariff.recalculating')}
      progressPct={progress * 100}
    />
  );
}
