import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';

export function MissingDaysNotice({ dayCount }: { dayCount: number }) {
  const { t } = useTranslation();
  if (dayCount === 0) return null;

  return (
    <Notice
      tone="warning"
      icon="calendar-remove-outline"
      title={t('history.missing.title', { count: dayCount })}
      body={t('history.missing.body', { count: dayCount })}
    />
  );
}
