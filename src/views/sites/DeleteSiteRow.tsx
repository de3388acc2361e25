import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { ListRow } from '@/components/lists/ListRow';
import type { Site } from '@/domain/entities/site';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppDispatch } from '@/hooks/useStore';
import { deleteSite } from '@/workflows/sites/deleteSite';

export function DeleteSiteRow({ site }: { site: Site }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showSnackbar } = useSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);

  const deletion = useAsyncAction(async () => {
    setIsConfirming(false);
    await dispatch(deleteSite(site.id));
    showSnackbar(t('settings.sites.deleted'));
  });

  return (
    <>
      <ListRow
        destructive
        icon="trash-can-outline"
        title={t('settings.sites.delete')}
        disabled={deletion.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={t('settings.sites.deleteTitle', { name: site.name })}
        message={t('settings.sites.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={deletion.start}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
