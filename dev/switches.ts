import { PROVIDER_ERROR_KINDS } from '@/api/ProviderError';

import type { Observable } from './observable';
import { createObservable } from './observable';

const OPTIONS = {
  inverter: [
    'ok',
    'slow',
    'pending',
    'slow_history',
    'stale',
    ...PROVIDER_ERROR_KINDS,
  ],
  prices: ['ok', 'no_data', 'auth', 'timeout', 'unreachable'],
  network: ['online', 'offline'],
  location: ['found', 'denied', 'unavailable'],
  notifications: ['undetermined', 'granted', 'denied'],
  storage: [
    'ready',
    'locked',
    'key_lost',
    'corrupt',
    'newer_format',
    'unavailable',
    'full',
  ],
} as const;

export type SwitchName = keyof typeof OPTIONS;
export type SwitchValues = {
  [Name in SwitchName]: (typeof OPTIONS)[Name][number];
};

/** The conditions that the stand-ins simulate. */
export type Switches = { [Name in SwitchName]: Observable<SwitchValues[Name]> };

export const SWITCH_OPTIONS: {
  [Name in SwitchName]: readonly SwitchValues[Name][];
} = OPTIONS;

export const SWITCH_NAMES = Object.keys(OPTIONS) as SwitchName[];

export function createSwitches(): Switches {
  return {
    inverter: createObservable<SwitchValues['inverter']>('ok'),
    prices: createObservable<SwitchValues['prices']>('ok'),
    network: createObservable<SwitchValues['network']>('online'),
    location: createObservable<SwitchValues['location']>('found'),
    notifications:
      createObservable<SwitchValues['notifications']>('undetermined'),
    storage: createObservable<SwitchValues['storage']>('ready'),
  };
}
