import type { NavigationAction } from '@react-navigation/native';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { DiscardDialog } from '@/components/dialogs/DiscardDialog';

/**
 * Asks before the user leaves a form with unsaved changes. Render
 * `discardDialog`, and call `allowNavigation` before navigating away after a save.
 */
export function useDiscardConfirmation(isDirty: boolean) {
  const navigation = useNavigation();
  const isNavigationAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isDirty, ({ data }) => {
    if (isNavigationAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function allowNavigation() {
    isNavigationAllowed.current = true;
  }

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  const discardDialog = (
    <DiscardDialog
      visible={blockedAction !== null}
      onConfirm={discardChanges}
      onDismiss={() => setBlockedAction(null)}
    />
  );

  return { discardDialog, allowNavigation };
}
