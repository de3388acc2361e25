import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  visible: boolean;
  onConfirm: () => void;
  onDismiss: () => void;
}

export function DiscardDialog(props: DiscardDialogProps) {
  const { t } = useTranslation();

  return (
    <ConfirmDialog
      {...props}
      destructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      dismissLabel={t('common.discard.cancel')}
    />
  );
}
