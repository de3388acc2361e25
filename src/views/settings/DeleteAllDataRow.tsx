import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { ListRow } from '@/components/lists/ListRow';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectSites } from '@/slices/sites';
import type { StackProps } from '@/views/navigation/routes';
import type { DeletionStep } from '@/workflows/storage/deleteAllData';
import { deleteAllData } from '@/workflows/storage/deleteAllData';

import { DeletionFailureDialog } from './DeletionFailureDialog';

export function DeleteAllDataRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation<StackProps<'Settings'>['navigation']>();
  const sites = useAppSelector(selectSites);
  const [isConfirming, setIsConfirming] = useState(false);
  const [failedSteps, setFailedSteps] = useState<DeletionStep[]>([]);

  const deletion = useAsyncAction(async () => {
    const failures = await dispatch(deleteAllData());
    setIsConfirming(false);
    setFailedSteps(failures);
    if (failures.length === 0) navigation.popTo('Home');
  });

  function closeDialog() {
    if (deletion.isPending) return;
    setIsConfirming(false);
    setFailedSteps([]);
    if (sites.length === 0) navigation.popTo('Home');
  }

  return (
    <>
      <ListRow
        destructive
        icon="trash-can-outline"
        title={t('settings.deleteAll.row')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={t('settings.deleteAll.title')}
        message={t('settings.deleteAll.message')}
        confirmLabel={t('settings.deleteAll.confirm')}
        loading={deletion.isPending}
        onConfirm={deletion.start}
        onDismiss={closeDialog}
      />
      <DeletionFailureDialog
        failedSteps={failedSteps}
        isRetrying={deletion.isPending}
        onRetry={deletion.start}
        onDismiss={closeDialog}
      />
    </>
  );
}
