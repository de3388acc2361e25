import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProviderError } from '@/api/ProviderError';
import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { logError } from '@/log';

/**
 * `start` runs `action` unless it is still pending, so a double tap runs it
 * once. A `ProviderError` goes to `onProviderError`; any other rejection is
 * reported as a failed save.
 */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
  onProviderError?: (error: ProviderError) => void,
) {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the render that shows `isPending`.
  const isRunning = useRef(false);

  function reportError(error: unknown) {
    if (error instanceof ProviderError && onProviderError) {
      onProviderError(error);
      return;
    }
    logError('Saving failed', error);
    showSnackbar(t('common.saveFailed'));
  }

  function start(...args: Arguments) {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    void action(...args)
      .catch(reportError)
      .finally(() => {
        isRunning.current = false;
        setIsPending(false);
      });
  }

  return { start, isPending };
}
