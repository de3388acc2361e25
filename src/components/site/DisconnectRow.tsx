import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { useConfirmedAction } from '@/components/dialogs/useConfirmedAction';
import { ListRow } from '@/components/lists/ListRow';
import { useAppDispatch } from '@/hooks/useStore';
import { unlinkSite } from '@/workflows/links/unlinkSite';

interface DisconnectRowProps {
  siteId: string;
  disabled?: boolean;
  onDisconnected?: () => void;
}

export function DisconnectRow({
  siteId,
  disabled,
  onDisconnected,
}: DisconnectRowProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unlinking = useConfirmedAction(async () => {
    await dispatch(unlinkSite(siteId));
    onDisconnected?.();
  });

  return (
    <>
      <ListRow
        destructive
        icon="link-variant-off"
        title={t('inverterLink.disconnect.row')}
        disabled={disabled}
        onPress={unlinking.requestConfirmation}
      />
      <ConfirmDialog
        {...unlinking.dialogProps}
        destructive
        title={t('inverterLink.disconnect.title')}
        message={t('inverterLink.disconnect.message')}
        confirmLabel={t('inverterLink.disconnect.confirm')}
      />
    </>
  );
}
