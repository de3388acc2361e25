import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';

const STATEMENTS = [
  { topic: 'account', icon: 'account-off-outline' },
  { topic: 'storage', icon: 'shield-lock-outline' },
  { topic: 'connections', icon: 'cloud-lock-outline' },
] as const;

export function PrivacyStatement() {
  const { t } = useTranslation();

  return (
    <ListGroup title={t('about.privacy.title')}>
      {STATEMENTS.map(({ topic, icon }) => (
        <ListRow
          key={topic}
          icon={icon}
          title={t(`about.privacy.${topic}.title`)}
          value={t(`about.privacy.${topic}.body`)}
        />
      ))}
    </ListGroup>
  );
}
