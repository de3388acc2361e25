import type { ProviderError } from '@/api/ProviderError';
import { AppText } from '@/components/AppText';
import { Notice } from '@/components/feedback/Notice';
import { useProviderErrorText } from '@/hooks/useProviderErrorText';

import { AppDialog } from './AppDialog';

interface ProviderErrorDialogProps {
  error: ProviderError;
  /** A display name such as "Solis". */
  service: string;
  /** Replaces the general advice for an `auth` error. */
  authAdvice: string;
  onDismiss: () => void;
}

export function ProviderErrorDialog({
  error,
  service,
  authAdvice,
  onDismiss,
}: ProviderErrorDialogProps) {
  const { title, advice, providerText } = useProviderErrorText(error, service);

  return (
    <AppDialog visible title={title} onDismiss={onDismiss}>
      <AppText color="onSurfaceVariant">
        {error.kind === 'auth' ? authAdvice : advice}
      </AppText>
      {providerText !== null && <Notice tone="error" title={providerText} />}
    </AppDialog>
  );
}
