import type { NavigationAction } from '@react-navigation/native';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';

/**
 * Asks before the user leaves a form with unsaved changes. Render
 * `discardDialog`, and call `allowLeaving` before navigating away after a save.
 */
export function useDiscardConfirmation(isDirty: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function allowLeaving() {
    isLeavingAllowed.current = true;
  }

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  const discardDialog = (
    <ConfirmDialog
      destructive
      visible={blockedAction !== null}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      dismissLabel={t('common.discard.cancel')}
      onConfirm={discardChanges}
      onDismiss={() => {
        setBlockedAction(null);
      }}
    />
  );

  return { discardDialog, allowLeaving };
}
