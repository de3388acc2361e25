import type { HistoryRequest, InverterProvider } from '@/api/InverterProvider';
import type { InverterLink } from '@/domain/entities/inverterLink';
import type { Site } from '@/domain/entities/site';
import { selectSiteLink, updateLink } from '@/slices/links';
import { selectSite } from '@/slices/sites';
import type { SiteStage } from '@/slices/syncFailures';
import { clearSyncFailure } from '@/slices/syncFailures';
import type { AppThunk } from '@/store';
import {
  createLinkTokenStore,
  readLinkCredentials,
} from '@/workflows/links/linkSecrets';
import { runSingleFlight } from '@/workflows/runSingleFlight';

import { recordFailure } from './failures';

export interface SyncSession extends SiteStage {
  provider: InverterProvider;
  request: HistoryRequest;
  /**
   * Call it between a response and its first write. It throws, and so discards
   * the response, after a deletion, relink, restore or change of time zone.
   */
  requireSite(): Site;
}

export type StageTask = (session: SyncSession) => AppThunk<Promise<void>>;

function runSession(
  siteStage: SiteStage,
  link: InverterLink,
  timeZone: string,
  task: StageTask,
): AppThunk<Promise<boolean>> {
  return async (
    dispatch,
    getState,
    { credentialStore, generations, inverterProviders },
  ) => {
    const generation = generations.getActiveGeneration();
    const { readToken, writeToken } = createLinkTokenStore(
      credentialStore,
      link,
    );

    function findCurrentSite(): Site | null {
      const site = selectSite(getState(), link.siteId);
      const isCurrent =
        generations.getActiveGeneration() === generation &&
        selectSiteLink(getState(), link.siteId)?.id === link.id &&
        site?.timeZone === timeZone;
      return isCurrent ? site : null;
    }

    function requireSite(): Site {
      const site = findCurrentSite();
      if (!site) throw new Error(`The session of link ${link.id} is obsolete`);
      return site;
    }

    async function writeCurrentToken(token: string): Promise<void> {
      if (findCurrentSite()) await writeToken(token);
    }

    function setStatus(status: InverterLink['status']): void {
      dispatch(updateLink({ linkId: link.id, changes: { status } }));
    }

    try {
      const credentials = await readLinkCredentials(credentialStore, link);
      requireSite();
      if (credentials === null) {
        setStatus('untested');
        return false;
      }

      const { plantId, hasMeter, brand } = link;
      const tokenStore = { readToken, writeToken: writeCurrentToken };
      const request = { credentials, tokenStore, plantId, hasMeter, timeZone };
      await dispatch(
        task({
          ...siteStage,
          provider: inverterProviders[brand],
          request,
          requireSite,
        }),
      );
      dispatch(clearSyncFailure(siteStage));
      return true;
    } catch (error) {
      if (!findCurrentSite()) return false;

      const { kind } = dispatch(recordFailure(siteStage, error));
      if (siteStage.stage !== 'live') return false;

      if (kind === 'auth') setStatus('auth_failed');
      // `offline` would allow automatic requests with the rejected credentials.
      const isRejected =
        selectSiteLink(getState(), link.siteId)?.status === 'auth_failed';
      if (kind === 'unreachable' && !isRejected) setStatus('offline');
      return false;
    }
  };
}

/**
 * Runs `task` with the link's credentials, or joins the running task of that
 * stage. It never rejects: a failure is recorded and resolves with false.
 */
export function runInverterStage(
  siteStage: SiteStage,
  task: StageTask,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const site = selectSite(getState(), siteStage.siteId);
    const link = selectSiteLink(getState(), siteStage.siteId);
    if (!site || !link) return false;

    return dispatch(
      runSingleFlight(`${siteStage.stage}/${link.id}/${site.timeZone}`, () =>
        dispatch(runSession(siteStage, link, site.timeZone, task)),
      ),
    );
  };
}
