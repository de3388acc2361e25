import type { Credentials } from '@/api/InverterProvider';
import type { InverterBrand } from '@/domain/entities/inverterLink';

/** The only credentials that the fake inverter clouds accept. */
export const TEST_LOGINS = {
  solis: { keyId: '1300000000000000001', keySecret: 'solis-test-secret' },
  sungrow: {
    region: 'europe',
    appKey: 'sungrow-test-app-key',
    secretKey: 'sungrow-test-secret',
    account: 'owner@example.com',
    password: 'sungrow-test-password',
  },
} satisfies Record<InverterBrand, Credentials>;

/** The only token that the fake price service accepts. */
export const TEST_PRICE_TOKEN = '00000000-0000-4000-8000-000000000001';
