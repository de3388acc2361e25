import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/Columns';
import { Skeleton } from '@/components/feedback/Skeleton';
import { RADII } from '@/theme/tokens';

export function DashboardSkeleton() {
  const { t } = useTranslation();

  return (
    <>
      <Skeleton height={306} radius={RADII.hero} label={t('common.loading')} />
      <Columns>
        <Skeleton height={110} />
        <Skeleton height={110} />
      </Columns>
      <Skeleton height={186} />
      <Skeleton height={254} />
    </>
  );
}
