import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { selectBackfillProgress } from '@/slices/backfillProgress';
import { selectConnectionState } from '@/slices/connectionState';
import { selectSyncFailure } from '@/slices/syncFailures';
import { HISTORY_STAGES } from '@/workflows/sync/failures';

/** Renders nothing unless a backfill is pending and the connection works. */
export function BackfillCard({ siteId }: { siteId: string }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const connection = useAppSelector(state =>
    selectConnectionState(state, siteId),
  );
  const progress = useAppSelector(state =>
    selectBackfillProgress(state, siteId),
  );
  const isPaused = useAppSelector(state =>
    HISTORY_STAGES.some(stage => selectSyncFailure(state, siteId, stage)),
  );
  if (progress === null || connection !== 'ok') return null;

  const title = t('dashboard.backfill.title');
  const progressPct = progress * 100;
  return (
    <Card
      title={title}
      accessory={
        <AppText variant="captionStrong">{formatPercent(progressPct)}</AppText>
      }
    >
      <ProgressBar label={title} progressPct={progressPct} height={8} />
      <AppText variant="caption">
        {t(`dashboard.backfill.${isPaused ? 'paused' : 'running'}`)}
      </AppText>
    </Card>
  );
}
