import type { RandomSource } from '@/services';
import { selectLiveReading } from '@/slices/liveReadings';
import type { PersistedState } from '@/slices/persistedState';
import type { RootState } from '@/slices/rootReducer';
import { selectActiveSite, selectSite, selectSites } from '@/slices/sites';
import { selectSyncProgress } from '@/slices/syncProgress';

import type { BackupEntities } from './backupFormat';

export function selectBackupEntities(state: RootState): BackupEntities {
  const sites = selectSites(state);
  const hasSite = ({ siteId }: { siteId: string }) =>
    selectSite(state, siteId) !== null;

  return {
    settings: state.settings,
    sites,
    activeSiteId: selectActiveSite(state)?.id ?? null,
    links: state.links.filter(hasSite),
    liveReadings: sites.flatMap(({ id: siteId }) => {
      const reading = selectLiveReading(state, siteId);
      return reading ? [{ ...reading, siteId }] : [];
    }),
    loadedDates: sites.map(({ id: siteId }) => ({
      ...selectSyncProgress(state, siteId),
      siteId,
    })),
    scenarios: state.scenarios.filter(hasSite),
    alertRules: state.alertRules.filter(hasSite),
  };
}

/** The result lists every persisted slice, so a new slice cannot be overlooked. */
export function createRestoredState(
  entities: BackupEntities,
  currentState: RootState,
  random: RandomSource,
): Required<PersistedState> {
  return {
    settings: entities.settings,
    sites: { items: entities.sites, activeSiteId: entities.activeSiteId },
    links: entities.links.map(link => ({
      ...link,
      status: 'untested',
      // No secret is stored under a new reference.
      credentialRef: `restored-${random.createId()}`,
    })),
    liveReadings: Object.fromEntries(
      entities.liveReadings.map(({ siteId, ...reading }) => [siteId, reading]),
    ),
    syncProgress: Object.fromEntries(
      entities.loadedDates.map(({ siteId, ...loadedDates }) => [
        siteId,
        { ...loadedDates, openReadingsFetch: null, priceAttemptsMs: {} },
      ]),
    ),
    scenarios: entities.scenarios,
    alertRules: entities.alertRules,
    syncFailures: {},
    recalculations: {},
    // These describe the phone, not the data.
    orientation: currentState.orientation,
    alertLog: currentState.alertLog,
  };
}
