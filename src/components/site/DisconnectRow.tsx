import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { useAsyncAction } from '@/hooks/useAsyncAction';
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
  const [isConfirming, setIsConfirming] = useState(false);

  const unlinking = useAsyncAction(async () => {
    setIsConfirming(false);
    await dispatch(unlinkSite(siteId));
    onDisconnected?.();
  });

  return (
    <>
      <ListGroup>
        <ListRow
          destructive
          icon="link-variant-off"
          title={t('inverterLink.disconnect.row')}
          disabled={disabled}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={t('inverterLink.disconnect.title')}
        message={t('inverterLink.disconnect.message')}
        confirmLabel={t('inverterLink.disconnect.confirm')}
        onConfirm={unlinking.start}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
