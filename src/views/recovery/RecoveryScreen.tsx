import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RestoreBackupButton } from '@/components/backup/RestoreBackupButton';
import { PillButton } from '@/components/buttons/PillButton';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { Screen } from '@/components/screens/Screen';
import { useAppDispatch } from '@/hooks/useStore';
import { logError } from '@/log';
import type { StorageStatus } from '@/slices/runtime';
import { startApp } from '@/workflows/startApp';
import {
  eraseUnreadableData,
  isStorageErasable,
} from '@/workflows/storage/eraseUnreadableData';

interface RecoveryScreenProps {
  status: Exclude<StorageStatus, 'opening' | 'ready'>;
}

export function RecoveryScreen({ status }: RecoveryScreenProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showSnackbar } = useSnackbar();
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);
  const [hasRetryFailed, setHasRetryFailed] = useState(false);

  // A lock is normally temporary, so it takes a failed retry to offer erasing.
  const cause = status === 'locked' && hasRetryFailed ? 'still_locked' : status;
  const canErase = isStorageErasable(status) && cause !== 'locked';
  const isPermanent = status === 'key_lost' || status === 'corrupt';
  const isKeyFailure = status === 'locked' || status === 'key_lost';

  async function retryStart() {
    if ((await dispatch(startApp())) === 'ready') return;
    setHasRetryFailed(true);
    if (cause !== 'locked') showSnackbar(t('recovery.retryFailed'));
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
          {isPermanent && <RestoreBackupButton variant="primary" />}
          <PillButton
            variant={isPermanent ? 'tonal' : 'primary'}
            label={t('common.retry')}
            onPress={() => void retryStart()}
          />
          {cause === 'still_locked' && <RestoreBackupButton />}
          {canErase && (
            <PillButton
              variant="dangerText"
              label={t('recovery.startAgain')}
              onPress={() => setIsConfirmingErase(true)}
            />
          )}
        </>
      }
    >
      <EmptyState
        illustration={isKeyFailure ? 'lock' : 'document'}
        title={t(`recovery.${cause}.title`)}
        message={t(`recovery.${cause}.message`)}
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
