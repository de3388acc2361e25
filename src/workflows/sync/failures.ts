import { ProviderError } from '@/api/ProviderError';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import { logError } from '@/log';
import type { SiteStage, SyncFailure, SyncStage } from '@/slices/syncFailures';
import { selectSyncFailure, setSyncFailure } from '@/slices/syncFailures';
import type { AppThunk } from '@/store';

const INITIAL_BACKOFF_MS = MINUTE_MS / 2;
const MAX_BACKOFF_MS = HOUR_MS;

export const HISTORY_STAGES: SyncStage[] = ['recent', 'backfill'];

export type FailureDescription = Pick<SyncFailure, 'kind' | 'providerMessage'>;

/** Providers reject only with a `ProviderError`, so any other error is the device's. */
export function describeFailure(error: unknown): FailureDescription {
  return error instanceof ProviderError
    ? { kind: error.kind, providerMessage: error.providerMessage }
    : { kind: 'storage', providerMessage: null };
}

/** Returns null when a retry cannot succeed without the user. */
function calculateRetryDelayMs(
  error: unknown,
  stage: SyncStage,
  failureCount: number,
): number | null {
  const { kind } = describeFailure(error);
  if (kind === 'auth' || kind === 'plant_not_found') {
    // History is requested only with keys that a live request has verified.
    return HISTORY_STAGES.includes(stage) ? MAX_BACKOFF_MS : null;
  }

  const backoffMs = Math.min(
    INITIAL_BACKOFF_MS * 2 ** (failureCount - 1),
    MAX_BACKOFF_MS,
  );
  const quotaDelayMs =
    error instanceof ProviderError ? error.retryAfterMs : null;
  return Math.max(backoffMs, quotaDelayMs ?? 0);
}

export function recordFailure(
  { siteId, stage }: SiteStage,
  error: unknown,
): AppThunk<SyncFailure> {
  return (dispatch, getState, { clock }) => {
    const { kind, providerMessage } = describeFailure(error);
    if (kind === 'storage')
      logError(`Sync stage "${stage}" of site ${siteId} failed`, error);

    const previous = selectSyncFailure(getState(), siteId, stage);
    const failureCount =
      previous?.kind === kind ? previous.failureCount + 1 : 1;
    const failedAtMs = clock.getNowMs();
    const retryDelayMs = calculateRetryDelayMs(error, stage, failureCount);
    const retryAtMs = retryDelayMs === null ? null : failedAtMs + retryDelayMs;

    const failure = {
      kind,
      providerMessage,
      failureCount,
      failedAtMs,
      retryAtMs,
    };
    dispatch(setSyncFailure({ siteId, stage, failure }));
    return failure;
  };
}

/** A clock that was set back to before the failure ends the wait. */
export function isAwaitingRetry(
  failure: SyncFailure | null,
  nowMs: number,
): boolean {
  if (failure === null) return false;
  return (
    failure.retryAtMs === null ||
    (nowMs >= failure.failedAtMs && nowMs < failure.retryAtMs)
  );
}

export function isQuotaPaused(
  failure: SyncFailure | null,
  nowMs: number,
): boolean {
  return failure?.kind === 'rate_limited' && isAwaitingRetry(failure, nowMs);
}

export function isHistoryPaused(
  failure: SyncFailure | null,
  nowMs: number,
): boolean {
  const isRefused =
    failure?.kind === 'rate_limited' || failure?.kind === 'auth';
  return isRefused && isAwaitingRetry(failure, nowMs);
}
