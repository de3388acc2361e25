import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { logError } from '@/log';
import { selectHasUnsavedState } from '@/slices/runtime';
import { flushState } from '@/workflows/storage/flushState';

/** Reports a failed write, and repeats it when the app leaves or enters the foreground. */
export function useStatePersistence(): void {
  const { t } = useTranslation();
  const { lifecycle } = useServices();
  const dispatch = useAppDispatch();
  const { showSnackbar } = useSnackbar();
  const hasUnsavedState = useAppSelector(selectHasUnsavedState);

  useEffect(() => {
    if (hasUnsavedState) showSnackbar(t('common.saveFailed'));
  }, [hasUnsavedState, showSnackbar, t]);

  useEffect(
    () =>
      lifecycle.subscribeToChanges(() => {
        dispatch(flushState()).catch((error: unknown) =>
          logError('Flushing the state failed', error),
        );
      }),
    [dispatch, lifecycle],
  );
}
