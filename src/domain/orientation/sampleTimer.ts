/** The gyroscope cannot be integrated across a longer interval. */
const MAX_INTERVAL_SECONDS = 0.5;

/**
 * Seconds since the previous sample. `gap`: the first sample, or a
 * discontinuity in either direction. `stale`: a repeated, late or invalid one.
 */
type SampleInterval = number | 'gap' | 'stale';

export function createSampleTimer() {
  let previousSeconds = -Infinity;

  function measureInterval(timestampSeconds: number): SampleInterval {
    if (!Number.isFinite(timestampSeconds)) return 'stale';
    const intervalSeconds = timestampSeconds - previousSeconds;
    const isGap = Math.abs(intervalSeconds) > MAX_INTERVAL_SECONDS;
    if (!isGap && intervalSeconds <= 0) return 'stale';

    previousSeconds = timestampSeconds;
    return isGap ? 'gap' : intervalSeconds;
  }

  /** Like `measureInterval`, with 0 for a gap or a stale sample. */
  function measureSeconds(timestampSeconds: number): number {
    const interval = measureInterval(timestampSeconds);
    return typeof interval === 'number' ? interval : 0;
  }

  return { measureInterval, measureSeconds };
}
