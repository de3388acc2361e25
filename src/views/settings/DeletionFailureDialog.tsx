import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { AppDialog } from '@/components/dialogs/AppDialog';
import { Badge } from '@/components/feedback/Badge';
import type { DeletionStep } from '@/workflows/storage/deleteAllData';

interface DeletionFailureDialogProps {
  /** The dialog is visible unless this is empty. */
  failedSteps: DeletionStep[];
  isRetrying: boolean;
  onRetry: () => void;
  onDismiss: () => void;
}

export function DeletionFailureDialog({
  failedSteps,
  isRetrying,
  onRetry,
  onDismiss,
}: DeletionFailureDialogProps) {
  const { t } = useTranslation();

  return (
    <AppDialog
      visible={failedSteps.length > 0}
      title={t('settings.deleteAll.failedTitle')}
      action={{
        label: t('common.retry'),
        loading: isRetrying,
        onPress: onRetry,
      }}
      dismissLabel={t('common.close')}
      dismissOnBackdrop={false}
      onDismiss={onDismiss}
    >
      <AppText color="onSurfaceVariant">
        {t('settings.deleteAll.failedMessage')}
      </AppText>
      {failedSteps.map(step => (
        <Badge
          key={step}
          tone="error"
          icon="alert-circle-outline"
          label={t(`settings.deleteAll.steps.${step}`)}
        />
      ))}
    </AppDialog>
  );
}
