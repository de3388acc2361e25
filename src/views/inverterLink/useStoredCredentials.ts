import { useEffect, useState } from 'react';

import type { Credentials } from '@/api/InverterProvider';
import { useServices } from '@/hooks/useServices';
import { logError } from '@/log';
import { readLinkCredentials } from '@/workflows/links/linkSecrets';

/** Returns null while loading, and no values when none can be read. */
export function useStoredCredentials(
  credentialRef: string | undefined,
): Credentials | null {
  const { credentialStore } = useServices();
  const [credentials, setCredentials] = useState<Credentials | null>(
    credentialRef ? null : {},
  );

  useEffect(() => {
    if (!credentialRef) return;
    readLinkCredentials(credentialStore, { credentialRef })
      .then(storedCredentials => setCredentials(storedCredentials ?? {}))
      .catch((error: unknown) => {
        logError(`Reading credentials ${credentialRef} failed`, error);
        setCredentials({});
      });
  }, [credentialStore, credentialRef]);

  return credentials;
}
