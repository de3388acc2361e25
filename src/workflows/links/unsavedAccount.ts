import type { Credentials, InverterAccount } from '@/api/InverterProvider';

/** Keeps the session token in memory, so untested credentials store nothing. */
export function createUnsavedAccount(
  credentials: Credentials,
): InverterAccount {
  let sessionToken: string | null = null;
  return {
    credentials,
    tokenStore: {
      readToken: async () => sessionToken,
      async writeToken(token) {
        sessionToken = token;
      },
    },
  };
}
