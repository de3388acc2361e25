import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/buttons/PillButton';

import { useStartRestore } from './RestoreProvider';

export function RestoreBackupButton({ disabled }: { disabled?: boolean }) {
  const { t } = useTranslation();
  const startRestore = useStartRestore();

  return (
    <PillButton
      variant="tonal"
      label={t('welcome.restoreBackup')}
      disabled={disabled}
      onPress={startRestore}
    />
  );
}
