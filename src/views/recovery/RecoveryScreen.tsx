import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useAnnouncement } from '@/components/accessibility/useAnnouncement';
import { RestoreBackupButton } from '@/components/backup/RestoreBackupButton';
import { PillButton } from '@/components/buttons/PillButton';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { Badge } from '@/components/feedback/Badge';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/screens/Screen';
import { useAppDispatch } from '@/hooks/useStore';
import { logError } from '@/log';
import type { StorageStatus } from '@/slices/runtime';
import { SPACING } from '@/theme/tokens';
import { startApp } from '@/workflows/startApp';
import {
  eraseUnreadableData,
  isStorageErasable,
} from '@/workflows/storage/eraseUnreadableData';

const ILLUSTRATION_BY_STATUS = {
  locked: 'lock',
  key_lost: 'lock',
  corrupt: 'warning',
  unavailable: 'warning',
  newer_format: 'update',
} as const;

/** Not a snackbar, which would cover the buttons. A new `key` repeats it. */
function FailureMessage() {
  const { t } = useTranslation();
  const message = t('recovery.retryFailed');
  useAnnouncement(message);

  return (
    <Animated.View
      accessible
      role="alert"
      entering={FadeIn}
      style={styles.failure}
    >
      <Badge tone="error" icon="alert-circle-outline" label={message} />
    </Animated.View>
  );
}

interface RecoveryScreenProps {
  status: Exclude<StorageStatus, 'opening' | 'ready'>;
}

export function RecoveryScreen({ status }: RecoveryScreenProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);
  const [failureCount, setFailureCount] = useState(0);

  // A lock is normally temporary, so it takes a failed retry to offer erasing.
  const cause =
    status === 'locked' && failureCount > 0 ? 'still_locked' : status;
  const canErase = isStorageErasable(status) && cause !== 'locked';
  const isPermanent = status === 'key_lost' || status === 'corrupt';
  // The title of `still_locked` already reports the first failure.
  const hasFailureMessage = failureCount > (status === 'locked' ? 1 : 0);

  async function retryStart() {
    if ((await dispatch(startApp())) === 'ready') return;
    setFailureCount(count => count + 1);
  }

  function eraseData() {
    setIsConfirmingErase(false);
    dispatch(eraseUnreadableData()).catch((error: unknown) => {
      logError('Erasing the unreadable storage failed', error);
      setFailureCount(count => count + 1);
    });
  }

  return (
    <Screen
      footer={
        <>
          {hasFailureMessage && <FailureMessage key={failureCount} />}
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
        illustration={ILLUSTRATION_BY_STATUS[status]}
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

const styles = StyleSheet.create({
  failure: { alignItems: 'center', marginBottom: SPACING.xs },
});
