import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { EmptyState } from '@/components/EmptyState';
import { PillButton } from '@/components/PillButton';
import { Screen } from '@/components/Screen';
import { useSnackbar } from '@/components/SnackbarProvider';
import { useAppDispatch } from '@/hooks/useStore';
import { logError } from '@/log';
import type { StorageStatus } from '@/slices/runtime';
import { startApp } from '@/workflows/startApp';
import { eraseUnreadableData } from '@/workflows/storage/eraseUnreadableData';

interface RecoveryScreenProps {
  status: Exclude<StorageStatus, 'opening' | 'ready'>;
}

export function RecoveryScreen({ status }: RecoveryScreenProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showSnackbar } = useSnackbar();
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);

  // In the other states the data is intact, so erasing it is not offered.
  const isUnreadable = status === 'key_lost' || status === 'corrupt';

  async function retryStart() {
    if ((await dispatch(startApp())) !== 'ready')
      showSnackbar(t('recovery.retryFailed'));
  }

  function eraseData() {
    setIsConfirmingErase(false);
    dispatch(eraseUnreadableData()).catch((error: unknown) => {
      logError('Erasing the unreadable storage failed', error);
      showSnackbar(t('recovery.retryFailed'));
    });
  }

  return (
    <Screen
      footer={
        <>
          <PillButton
            label={t('common.retry')}
            onPress={() => void retryStart()}
          />
          {isUnreadable && (
            <PillButton
              variant="tonal"
              label={t('recovery.startAgain')}
              onPress={() => setIsConfirmingErase(true)}
            />
          )}
        </>
      }
    >
      <EmptyState
        illustration="lock"
        title={t(`recovery.${status}.title`)}
        message={t(`recovery.${status}.message`)}
      />
      <ConfirmDialog
        visible={isConfirmingErase}
        destructive
        title={t('recovery.eraseTitle')}
        message={t('recovery.eraseMessage')}
        confirmLabel={t('recovery.erase')}
        onConfirm={eraseData}
        onDismiss={() => setIsConfirmingErase(false)}
      />
    </Screen>
  );
}
