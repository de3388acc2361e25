import type { BrandDefinition } from '@/api/InverterProvider';

import { createSolisProvider } from './createSolisProvider';

export const solisBrand = {
  displayName: 'Solis',
  portalUrl: 'https://www.soliscloud.com',
  credentialFields: [
    { name: 'keyId', type: 'text' },
    { name: 'keySecret', type: 'secret' },
  ],
  totalMonthsPerRequest: 1,
  hasLoginLockout: false,
  createProvider: createSolisProvider,
} as const satisfies BrandDefinition;
