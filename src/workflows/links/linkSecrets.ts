import { attempt } from 'es-toolkit/util/attempt';
import { z } from 'zod';

import type {
  Credentials,
  InverterAccount,
  TokenStore,
} from '@/api/InverterProvider';
import type { InverterLink } from '@/domain/entities/inverterLink';
import type { CredentialStore } from '@/services';

type SecretOwner = Pick<InverterLink, 'credentialRef'>;

const credentialsSchema = z.record(z.string(), z.string());

function getTokenKey({ credentialRef }: SecretOwner): string {
  return `${credentialRef}.token`;
}

export function createLinkTokenStore(
  store: CredentialStore,
  link: SecretOwner,
): TokenStore {
  return {
    readToken: () => store.readSecret(getTokenKey(link)),
    writeToken: token => store.writeSecret(getTokenKey(link), token),
  };
}

/** Resolves with null when the credentials are absent or corrupt. */
export async function readLinkCredentials(
  store: CredentialStore,
  link: SecretOwner,
): Promise<Credentials | null> {
  const text = await store.readSecret(link.credentialRef);
  if (text === null) return null;
  // The error is dropped, because its message can quote the secret.
  const [, credentials] = attempt(() =>
    credentialsSchema.parse(JSON.parse(text)),
  );
  return credentials;
}

export async function writeLinkSecrets(
  store: CredentialStore,
  link: SecretOwner,
  account: InverterAccount,
): Promise<void> {
  await store.writeSecret(
    link.credentialRef,
    JSON.stringify(account.credentials),
  );
  const token = await account.tokenStore.readToken();
  if (token !== null) await store.writeSecret(getTokenKey(link), token);
}

export async function deleteLinkSecrets(
  store: CredentialStore,
  link: SecretOwner,
): Promise<void> {
  await store.deleteSecret(link.credentialRef);
  await store.deleteSecret(getTokenKey(link));
}
