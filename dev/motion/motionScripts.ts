/** Offsets from the resting pose: angles in degrees about the device axes. */
export interface ScriptPose {
  pitchDeg: number;
  rollDeg: number;
  spinDeg: number;
}

interface MotionScript {
  durationSeconds: number;
  /** `progress` runs from 0 to 1. Only the final spin persists. */
  getPose(progress: number): ScriptPose;
}

function calculateWave(cycleCount: number, progress: number): number {
  return Math.sin(2 * Math.PI * cycleCount * progress);
}

export const MOTION_SCRIPTS = {
  figureEight: {
    durationSeconds: 10,
    getPose: progress => ({
      pitchDeg: 150 * calculateWave(3, progress),
      rollDeg: 60 * calculateWave(4, progress),
      spinDeg: 7 * 360 * progress,
    }),
  },
  planarSweep: {
    durationSeconds: 10,
    getPose: progress => ({
      pitchDeg: 0,
      rollDeg: 0,
      spinDeg: 5 * 360 * progress,
    }),
  },
  halfTurn: {
    durationSeconds: 1.5,
    getPose: progress => ({ pitchDeg: 0, rollDeg: 0, spinDeg: 180 * progress }),
  },
  lift: {
    durationSeconds: 1.5,
    getPose: progress => ({
      pitchDeg: 45 * calculateWave(0.5, progress),
      rollDeg: 20 * calculateWave(1, progress),
      spinDeg: 0,
    }),
  },
  wobble: {
    durationSeconds: 60,
    getPose: progress => ({
      pitchDeg: 2 * calculateWave(40, progress),
      rollDeg: 2 * calculateWave(30, progress),
      spinDeg: 0,
    }),
  },
} satisfies Record<string, MotionScript>;

export type MotionScriptName = keyof typeof MOTION_SCRIPTS;
