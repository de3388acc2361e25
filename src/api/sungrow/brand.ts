import type { BrandDefinition } from '@/api/InverterProvider';

import { createSungrowProvider } from './createSungrowProvider';
import { REGIONS } from './credentials';
import { getDefaultRegion } from './getDefaultRegion';

export const sungrowBrand = {
  displayName: 'Sungrow',
  portalUrl: 'https://developer-api.isolarcloud.com',
  credentialFields: [
    {
      name: 'region',
      type: 'choice',
      options: REGIONS,
      getDefaultOption: getDefaultRegion,
    },
    { name: 'appKey', type: 'text' },
    { name: 'secretKey', type: 'secret' },
    { name: 'account', type: 'text' },
    { name: 'password', type: 'secret' },
    { name: 'rsaPublicKey', type: 'text', isOptional: true },
  ],
  totalMonthsPerRequest: 3,
  hasLoginLockout: true,
  createProvider: createSungrowProvider,
} as const satisfies BrandDefinition;
