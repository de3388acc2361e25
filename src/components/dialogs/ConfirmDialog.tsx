import { AppText } from '@/components/AppText';

import type { DialogProps } from './AppDialog';
import { AppDialog } from './AppDialog';

interface ConfirmDialogProps extends DialogProps {
  message: string;
  confirmLabel: string;
  dismissLabel?: string;
  onConfirm: () => void;
  destructive?: boolean;
  loading?: boolean;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  onConfirm,
  destructive,
  loading,
  ...dialog
}: ConfirmDialogProps) {
  return (
    <AppDialog
      {...dialog}
      action={{ label: confirmLabel, onPress: onConfirm, destructive, loading }}
    >
      <AppText color="onSurfaceVariant">{message}</AppText>
    </AppDialog>
  );
}
