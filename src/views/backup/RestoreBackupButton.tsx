import { noop } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/PillButton';

export function RestoreBackupButton() {
  const { t } = useTranslation();

  return (
    <PillButton
      variant="tonal"
      label={t('welcome.restoreBackup')}
      onPress={noop}
    />
  );
}
