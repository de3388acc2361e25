import type {
  DailyEnergy,
  LiveReading,
  Reading,
} from '@/domain/entities/energy';
import type { IsoDate, IsoDateTime } from '@/domain/entities/primitives';
import type { Clock, RandomSource } from '@/services';

/** Values by `CredentialField.name`. */
export type Credentials = Record<string, string>;

/** Holds the session token of a brand that has a login call. */
export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
}

export interface InverterAccount {
  credentials: Credentials;
  tokenStore: TokenStore;
}

export interface PlantConnection extends InverterAccount {
  plantId: string;
  /** The site's IANA zone. */
  timeZone: string;
}

export interface HistoryRequest extends PlantConnection {
  /** From the last `LiveReading`. When false, grid values become null. */
  hasMeter: boolean;
  /** The `ts` of a stored reading. `fetchHistory` can omit earlier readings. */
  since?: IsoDateTime;
}

export interface Plant {
  id: string;
  name: string;
  capacityKwp: number | null;
}

/**
 * One inverter cloud. Every method rejects with a `ProviderError`. Dates are
 * site-local and inclusive, and results are in ascending order. Requests for
 * the current state go ahead of queued history requests.
 */
export interface InverterProvider {
  listPlants(account: InverterAccount): Promise<Plant[]>;
  /** Also verifies that the plant belongs to the account. */
  testConnection(connection: PlantConnection): Promise<LiveReading>;
  fetchCurrent(connection: PlantConnection): Promise<LiveReading>;
  fetchHistory(
    request: HistoryRequest,
    from: IsoDate,
    to: IsoDate,
  ): Promise<Reading[]>;
  /** Omits the dates for which the service has no row. */
  fetchDailyTotals(
    request: HistoryRequest,
    from: IsoDate,
    to: IsoDate,
  ): Promise<DailyEnergy[]>;
}

export type CredentialField =
  | { name: string; type: 'text' | 'secret'; isOptional?: boolean }
  | {
      name: string;
      type: 'choice';
      options: readonly string[];
      getDefaultOption: (timeZone: string) => string;
    };

export interface ProviderOptions {
  clock: Clock;
  random: RandomSource;
  /** Replaces the brand's own host. */
  baseUrl?: string;
  /** Replaces the 15-second request timeout. */
  timeoutMs?: number;
  /** Replaces the brand's minimum interval between two requests. */
  requestIntervalMs?: number;
}

export interface BrandDefinition {
  displayName: string;
  /** Where the owner obtains the keys. */
  portalUrl: string;
  credentialFields: readonly CredentialField[];
  /** The calendar months of daily totals that one request returns. */
  totalMonthsPerRequest: number;
  /** True when repeated logins with a wrong password lock the account. */
  hasLoginLockout: boolean;
  createProvider(options: ProviderOptions): InverterProvider;
}
