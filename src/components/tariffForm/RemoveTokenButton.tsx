import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/buttons/PillButton';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppDispatch } from '@/hooks/useStore';
import { removePriceToken } from '@/workflows/prices/priceToken';

export function RemoveTokenButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  const removal = useAsyncAction(async () => {
    setIsConfirming(false);
    await dispatch(removePriceToken());
  });

  return (
    <>
      <PillButton
        variant="text"
        size="small"
        label={t('tariff.token.remove')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={t('tariff.token.removeTitle')}
        message={t('tariff.token.removeMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={removal.start}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
