import type { PropsWithChildren } from 'react';
import { createContext, Fragment, useState } from 'react';

import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { useServices } from '@/hooks/useServices';
import { getLocalization } from '@/translations/localization';

import { RestoreDialog } from './RestoreDialog';
import { useRestoreFlow } from './useRestoreFlow';

const RestoreContext = createContext<(() => void) | null>(null);

/**
 * Runs the restore flow above the screens, because a restore unmounts the one
 * that started it. Afterwards `children` are remounted: navigation starts on
 * the Dashboard, and no screen keeps state about the replaced data.
 */
export function RestoreProvider({ children }: PropsWithChildren) {
  const { device, haptics } = useServices();
  const { showSnackbar } = useSnackbar();
  const [restoreCount, setRestoreCount] = useState(0);

  const flow = useRestoreFlow(({ entities }) => {
    const { t } = getLocalization(entities.settings, device.getLocale());
    setRestoreCount(count => count + 1);
    haptics.playSuccess();
    showSnackbar(t('backup.restore.done'));
  });

  return (
    <RestoreContext value={flow.chooseFile}>
      <Fragment key={restoreCount}>{children}</Fragment>
      {flow.step && <RestoreDialog {...flow} step={flow.step} />}
    </RestoreContext>
  );
}

/** Returns the function that opens the file picker and starts the restore flow. */
export function useStartRestore(): () => void {
  return useRequiredContext(RestoreContext, 'RestoreProvider');
}
