import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { useConfirmedAction } from '@/components/dialogs/useConfirmedAction';
import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { ListRow } from '@/components/lists/ListRow';
import type { Site } from '@/domain/entities/site';
import { useAppDispatch } from '@/hooks/useStore';
import { deleteSite } from '@/workflows/sites/deleteSite';

export function DeleteSiteRow({ site }: { site: Site }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showSnackbar } = useSnackbar();
  const deletion = useConfirmedAction(async () => {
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
        onPress={deletion.requestConfirmation}
      />
      <ConfirmDialog
        {...deletion.dialogProps}
        destructive
        title={t('settings.sites.deleteTitle', { name: site.name })}
        message={t('settings.sites.deleteMessage')}
        confirmLabel={t('common.delete')}
      />
    </>
  );
}
