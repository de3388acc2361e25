import { toRadians } from '@/domain/angles';

/** At this speed, 30 ms of magnetometer latency equals its 2.7° of noise. */
const CROSSOVER_SPEED_RADPS = toRadians(90);

/** The weight of a first sample, whose interval is unknown. */
const NOMINAL_INTERVAL_SECONDS = 0.02;

function calculateNoiseFactor(speedRadps: number): number {
  return 1 + (speedRadps / CROSSOVER_SPEED_RADPS) ** 2;
}

/**
 * The gain of a scalar Kalman filter for north. At a constant rotation speed it
 * is a running mean that becomes a first-order low-pass. Rotation degrades both
 * the gyroscope (scale error) and the magnetometer (latency), so slow samples
 * weigh more, and north settles quickly after a fast turn.
 */
export function createNorthGain() {
  /** Relative to the variance of a one-second mean at rest. */
  let variance = Infinity;

  function addDrift(
    speedRadps: number,
    intervalSeconds: number,
    timeConstantSeconds: number,
  ): void {
    variance +=
      (calculateNoiseFactor(speedRadps) * intervalSeconds) /
      timeConstantSeconds ** 2;
  }

  /** Returns the share of the sample's error to apply. */
  function addSample(speedRadps: number, intervalSeconds: number): number {
    const sampleVariance =
      calculateNoiseFactor(speedRadps) /
      (intervalSeconds || NOMINAL_INTERVAL_SECONDS);
    variance = 1 / (1 / variance + 1 / sampleVariance);
    return variance / sampleVariance;
  }

  return { addDrift, addSample, hasSamples: () => variance < Infinity };
}
