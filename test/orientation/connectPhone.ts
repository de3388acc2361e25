import { calculateReferenceField } from '@/domain/orientation/referenceField';

import { createSimulatedPhone } from '../../dev/motion/simulatedPhone';

const BERLIN = { lat: 52.52, lon: 13.4 };
const NOW_MS = Date.UTC(2027, 0, 1);

export const BERLIN_FIELD = calculateReferenceField(BERLIN, NOW_MS);

/** Feeds a simulated phone in Berlin to `processSample` and records the results. */
export function connectPhone(processSample, settings = {}) {
  const phone = createSimulatedPhone({
    getCoordinates: () => BERLIN,
    clock: { getNowMs: () => NOW_MS },
    isRealTime: false,
  });
  const results = [];
  phone.updateSettings(settings);
  phone.subscribeToSamples(sample => results.push(processSample(sample)));

  return {
    results,
    startScript: phone.startScript,
    /** Applies `changes`, emits the samples and returns the last result. */
    advanceSeconds(durationSeconds, changes = {}) {
      phone.updateSettings(changes);
      phone.advanceSeconds(durationSeconds);
      return results.at(-1);
    },
  };
}
