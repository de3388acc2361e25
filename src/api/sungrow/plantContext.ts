import type { PlantConnection } from '@/api/InverterProvider';
import { ProviderError } from '@/api/ProviderError';
import { HOUR_MS } from '@/domain/time/durations';
import type { Clock } from '@/services';

import type { Device } from './accountResponses';
import type { SungrowClient } from './createSungrowClient';
import { getCredentialsKey } from './credentials';
import type { Envelope } from './envelope';
import type { EndpointRequest } from './gateway';
import { fetchDevices, fetchPlants } from './lists';
import { resolvePlantTimeZone } from './plantTime';
import type { DeviceGroup } from './requests';
import { getPlantGroup } from './requests';

const PROFILE_LIFETIME_MS = 6 * HOUR_MS;

/** What rarely changes about a plant. Null members are loaded on first use. */
interface PlantProfile {
  loadedAtMs: number;
  /** The zone of the plant's timestamps, which can differ from the site's. */
  timeZone: string;
  devices: Device[] | null;
  hasMeter: boolean | null;
}

/** What one operation needs to query one plant. */
export interface PlantContext {
  plantGroup: DeviceGroup;
  profile: PlantProfile;
  nowMs: number;
  callEndpoint(request: EndpointRequest): Promise<Envelope>;
  loadDevices(): Promise<Device[]>;
}

function getProfileKey({
  credentials,
  plantId,
  timeZone,
}: PlantConnection): string {
  return [getCredentialsKey(credentials), plantId, timeZone].join(' ');
}

/** Caches each plant's profile, so that most refreshes are a single request. */
export function createContextLoader(client: SungrowClient, clock: Clock) {
  const profiles = new Map<string, PlantProfile>();

  async function fetchProfile(
    connection: PlantConnection,
  ): Promise<PlantProfile> {
    const plants = await fetchPlants(client, connection);
    // Sungrow has no result code for a wrong plant ID.
    const plant = plants.find(({ id }) => id === connection.plantId);
    if (!plant) {
      throw new ProviderError(
        'plant_not_found',
        `plantId ${connection.plantId} is not among the account's ${plants.length} plants`,
      );
    }
    const loadedAtMs = clock.getNowMs();
    const timeZone = resolvePlantTimeZone(
      connection.timeZone,
      plant.utcOffsetMinutes,
      loadedAtMs,
    );
    return { loadedAtMs, timeZone, devices: null, hasMeter: null };
  }

  async function loadProfile(
    connection: PlantConnection,
  ): Promise<PlantProfile> {
    const key = getProfileKey(connection);
    const cached = profiles.get(key);
    // The age is negative after the phone's clock is set back.
    if (
      cached &&
      Math.abs(clock.getNowMs() - cached.loadedAtMs) < PROFILE_LIFETIME_MS
    ) {
      return cached;
    }
    const profile = await fetchProfile(connection);
    profiles.set(key, profile);
    return profile;
  }

  return {
    invalidateProfile(connection: PlantConnection): void {
      profiles.delete(getProfileKey(connection));
    },

    async loadContext(connection: PlantConnection): Promise<PlantContext> {
      const profile = await loadProfile(connection);
      return {
        plantGroup: getPlantGroup(connection.plantId),
        profile,
        nowMs: clock.getNowMs(),
        callEndpoint: request => client.callEndpoint(connection, request),
        async loadDevices() {
          profile.devices ??= await fetchDevices(client, connection);
          return profile.devices;
        },
      };
    },
  };
}
