import { delay } from 'es-toolkit';

import type { Credentials } from '@/api/InverterProvider';
import type { ProviderErrorKind } from '@/api/ProviderError';
import { ProviderError } from '@/api/ProviderError';
import type { InverterBrand } from '@/domain/entities/inverterLink';

import type { Switches } from '../switches';
import { TEST_LOGINS } from '../testLogins';

const SLOW_RESPONSE_MS = 4000;
/** Shorter than the real clients' timeout, to keep end-to-end tests fast. */
const TIMEOUT_MS = 1000;

const PROVIDER_MESSAGES: Record<
  InverterBrand,
  Partial<Record<ProviderErrorKind, string>>
> = {
  solis: { auth: 'wrong sign', rate_limited: 'Too many requests' },
  sungrow: { auth: 'er_invalid_appkey', rate_limited: 'Call too frequently' },
};

export function createCloudError(
  brand: InverterBrand,
  kind: ProviderErrorKind,
): ProviderError {
  return new ProviderError(kind, `Simulated "${kind}" failure of ${brand}`, {
    providerMessage: PROVIDER_MESSAGES[brand][kind],
  });
}

interface CloudRequest {
  brand: InverterBrand;
  credentials: Credentials;
  isHistory: boolean;
}

/** Resolves when the cloud would respond with data, and rejects when it would not. */
export async function simulateRequest(
  { brand, credentials, isHistory }: CloudRequest,
  switches: Switches,
): Promise<void> {
  if (switches.network.getValue() === 'offline') {
    throw createCloudError(brand, 'unreachable');
  }

  const condition = switches.inverter.getValue();
  switch (condition) {
    case 'ok':
    case 'stale':
      break;
    case 'slow':
      await delay(SLOW_RESPONSE_MS);
      break;
    case 'slow_history':
      if (isHistory) await delay(SLOW_RESPONSE_MS);
      break;
    case 'pending':
      await waitForChange(switches.inverter);
      break;
    case 'timeout':
      await delay(TIMEOUT_MS);
      throw createCloudError(brand, condition);
    default:
      throw createCloudError(brand, condition);
  }

  const isTestLogin = Object.entries(TEST_LOGINS[brand]).every(
    ([name, value]) => credentials[name] === value,
  );
  if (!isTestLogin) throw createCloudError(brand, 'auth');
}

function waitForChange({ subscribe }: Switches['inverter']) {
  return new Promise<void>(resolve => {
    const unsubscribe = subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}
