import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { useFormatters } from '@/hooks/useFormatters';

import type { SiteSummary } from './backupSummary';

interface BackupContentsProps {
  title?: string;
  sites: SiteSummary[];
  scenarioCount: number;
}

export function BackupContents({
  title,
  sites,
  scenarioCount,
}: BackupContentsProps) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();

  return (
    <ListGroup title={title}>
      {sites.map(({ site, history }) => (
        <ListRow
          key={site.id}
          icon="solar-power-variant-outline"
          title={site.name}
          value={
            history ? formatDateRange(history) : t('backup.contents.noHistory')
          }
        />
      ))}
      {scenarioCount > 0 && (
        <ListRow
          icon="battery-plus-outline"
          title={t('backup.contents.scenarios', { count: scenarioCount })}
        />
      )}
      <ListRow icon="cog-outline" title={t('backup.contents.preferences')} />
    </ListGroup>
  );
}
