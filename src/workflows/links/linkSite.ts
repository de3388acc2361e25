import type { Credentials, PlantConnection } from '@/api/InverterProvider';
import type { LiveReading } from '@/domain/entities/energy';
import type { InverterLink } from '@/domain/entities/inverterLink';
import { toIsoDateTime } from '@/domain/time/isoDate';
import {
  removeSiteLink,
  selectSiteLink,
  setLink,
  updateLink,
} from '@/slices/links';
import { selectLiveReading, setLiveReading } from '@/slices/liveReadings';
import { selectSite } from '@/slices/sites';
import { resetSyncProgress } from '@/slices/syncProgress';
import type { AppThunk } from '@/store';
import { flushState } from '@/workflows/storage/flushState';
import { deleteObsoleteSecrets } from '@/workflows/storage/obsoleteSecrets';
import { describeFailure } from '@/workflows/sync/failures';
import { storeLiveReading } from '@/workflows/sync/storeLiveReading';
import { syncSeries } from '@/workflows/sync/syncSite';

import { deleteLinkSecrets, writeLinkSecrets } from './linkSecrets';
import type { SitePlant } from './storedPlant';
import {
  getPlantKey,
  selectReplacesHistory,
  selectStoredPlantKey,
} from './storedPlant';
import { createUnsavedAccount } from './unsavedAccount';

interface LinkRequest extends SitePlant {
  credentials: Credentials;
}

/** A refusal marks the site's link, but leaves its stored credentials intact. */
function testConnection(
  { siteId, brand }: SitePlant,
  connection: PlantConnection,
): AppThunk<Promise<LiveReading>> {
  return async (dispatch, getState, { inverterProviders }) => {
    const link = selectSiteLink(getState(), siteId);
    try {
      return await inverterProviders[brand].testConnection(connection);
    } catch (error) {
      if (link && describeFailure(error).kind === 'auth') {
        dispatch(
          updateLink({ linkId: link.id, changes: { status: 'auth_failed' } }),
        );
      }
      throw error;
    }
  };
}

function activateLink(
  link: InverterLink,
  reading: LiveReading,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { credentialStore, database }) => {
    const { siteId } = link;
    if (selectReplacesHistory(getState(), link)) {
      // After a kill during the deletion, the earlier link reloads its history.
      dispatch(
        resetSyncProgress({
          siteId,
          plantKey: selectStoredPlantKey(getState(), siteId),
        }),
      );
      await dispatch(flushState());
      database.deleteReadings(siteId);
      database.deleteTotals(siteId);
      dispatch(resetSyncProgress({ siteId, plantKey: getPlantKey(link) }));
    }

    const previousLink = selectSiteLink(getState(), siteId);
    const previousReading = selectLiveReading(getState(), siteId);
    try {
      dispatch(setLink(link));
      dispatch(storeLiveReading(siteId, reading));
      await dispatch(flushState());
    } catch (error) {
      dispatch(removeSiteLink(siteId));
      if (previousLink) dispatch(setLink(previousLink));
      if (previousReading)
        dispatch(setLiveReading({ siteId, reading: previousReading }));
      throw error;
    }
    if (previousLink) await deleteLinkSecrets(credentialStore, previousLink);
  };
}

/**
 * Tests the connection, then stores the link with its first reading and starts
 * loading the history. Pass a rejection to `describeFailure`.
 */
export function linkSite({
  credentials,
  ...plant
}: LinkRequest): AppThunk<Promise<LiveReading>> {
  return async (
    dispatch,
    getState,
    { clock, credentialStore, generations, random },
  ) => {
    const site = selectSite(getState(), plant.siteId);
    if (!site) throw new Error(`No site has siteId "${plant.siteId}"`);
    const generation = generations.getActiveGeneration();

    const account = createUnsavedAccount(credentials);
    const reading = await dispatch(
      testConnection(plant, {
        ...account,
        plantId: plant.plantId,
        timeZone: site.timeZone,
      }),
    );

    const id = random.createId();
    const link: InverterLink = {
      ...plant,
      id,
      credentialRef: `inverter-${id}`,
      status: 'ok',
      lastSyncAt: toIsoDateTime(clock.getNowMs()),
      hasMeter: reading.hasMeter,
    };
    try {
      await dispatch(deleteObsoleteSecrets());
      await writeLinkSecrets(credentialStore, link, account);
      const isSiteCurrent =
        generations.getActiveGeneration() === generation &&
        selectSite(getState(), site.id) !== null;
      if (isSiteCurrent) await dispatch(activateLink(link, reading));
    } finally {
      if (selectSiteLink(getState(), site.id)?.id !== id)
        await deleteLinkSecrets(credentialStore, link);
    }

    void dispatch(syncSeries(site.id));
    return reading;
  };
}
