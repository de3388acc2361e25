import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { useAppSelector } from '@/hooks/useStore';
import { selectRecalculationProgress } from '@/slices/syncActivity';

export function RecalculationProgress({ siteId }: { siteId: string }) {
  const { t } = useTranslation();
  const progress = useAppSelector(state =>
    selectRecalculationProgress(state, siteId),
  );
  if (progress === null) return null;

  return (
    <>
      <AppText aria-hidden variant="caption">
        {t('tariff.recalculating')}
      </AppText>
      <ProgressBar
        label={t('tariff.recalculating')}
        progressPct={progress * 100}
        height={6}
      />
    </>
  );
}
