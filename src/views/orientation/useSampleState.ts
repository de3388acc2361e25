import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffect, useState } from 'react';

import type { MotionSample } from '@/domain/entities/motion';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useServices } from '@/hooks/useServices';

const MIN_RENDER_INTERVAL_SECONDS = 0.1;

/**
 * Passes every motion sample to `processSample` while the screen is focused and
 * in the foreground. Renders only for a changed result, at most at 10 Hz.
 */
export function useSampleState<State>(
  processSample: (sample: MotionSample) => State | null,
): State | null {
  const { motionSensors } = useServices();
  const isScreenVisible = useIsScreenVisible();
  const [state, setState] = useState<State | null>(null);

  useEffect(() => {
    if (!isScreenVisible) return;
    let renderedState: State | null = null;
    let renderedAtSeconds = -Infinity;

    return motionSensors.subscribeToSamples(sample => {
      const nextState = processSample(sample);
      const isDue =
        Math.abs(sample.timestampSeconds - renderedAtSeconds) >=
        MIN_RENDER_INTERVAL_SECONDS;
      if (nextState === null || !isDue || isEqual(nextState, renderedState))
        return;

      renderedState = nextState;
      renderedAtSeconds = sample.timestampSeconds;
      setState(nextState);
    });
  }, [isScreenVisible, motionSensors, processSample]);

  return state;
}
