import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/buttons/PillButton';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { useConfirmedAction } from '@/components/dialogs/useConfirmedAction';
import { useAppDispatch } from '@/hooks/useStore';
import { removePriceToken } from '@/workflows/prices/priceToken';

export function RemoveTokenButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const removal = useConfirmedAction(() => dispatch(removePriceToken()));

  return (
    <>
      <PillButton
        variant="dangerText"
        size="small"
        label={t('tariff.token.remove')}
        onPress={removal.requestConfirmation}
      />
      <ConfirmDialog
        {...removal.dialogProps}
        destructive
        title={t('tariff.token.removeTitle')}
        message={t('tariff.token.removeMessage')}
        confirmLabel={t('common.delete')}
      />
    </>
  );
}
