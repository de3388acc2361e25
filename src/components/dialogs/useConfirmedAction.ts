import { useState } from 'react';

import { useAsyncAction } from '@/hooks/useAsyncAction';

/** Runs `action` after a confirmation. Spread `dialogProps` on a `ConfirmDialog`. */
export function useConfirmedAction(action: () => Promise<unknown>) {
  const [isConfirming, setIsConfirming] = useState(false);
  const { start, isPending } = useAsyncAction(() => {
    setIsConfirming(false);
    return action();
  });

  return {
    isPending,
    requestConfirmation: () => setIsConfirming(true),
    dialogProps: {
      visible: isConfirming,
      onConfirm: start,
      onDismiss: () => setIsConfirming(false),
    },
  };
}
