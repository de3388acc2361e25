import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/buttons/PillButton';

import { useStartRestore } from './RestoreProvider';

interface RestoreBackupButtonProps {
  variant?: 'primary' | 'tonal';
  disabled?: boolean;
}

export function RestoreBackupButton({
  variant = 'tonal',
  disabled,
}: RestoreBackupButtonProps) {
  const { t } = useTranslation();
  const startRestore = useStartRestore();

  return (
    <PillButton
      variant={variant}
      label={t('welcome.restoreBackup')}
      disabled={disabled}
      onPress={startRestore}
    />
  );
}
