import type { IsoDateTime } from '@/domain/entities/primitives';
import type { Clock } from '@/services';

export interface DevClock extends Clock {
  /** The clock keeps running from `now`. Null returns to the real time. */
  setNow: (now: IsoDateTime | null) => void;
}

export function createDevClock(): DevClock {
  let offsetMs = 0;
  return {
    getNowMs: () => Date.now() + offsetMs,
    setNow: now => {
      const nowMs = now === null ? Date.now() : Date.parse(now);
      if (Number.isNaN(nowMs)) {
        throw new RangeError(`now must be an ISO 8601 time, received "${now}"`);
      }
      offsetMs = nowMs - Date.now();
    },
  };
}
