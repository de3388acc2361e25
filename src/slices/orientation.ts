import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { SensorCalibration } from '@/domain/entities/motion';
import { sensorCalibrationSchema } from '@/domain/entities/motion';

export const orientationStateSchema = z.object({
  calibration: sensorCalibrationSchema,
  hasSeenHelp: z.boolean(),
});

const initialState: z.infer<typeof orientationStateSchema> = {
  calibration: { hardIronOffsetUt: null, surfaceNormal: null },
  hasSeenHelp: false,
};

/** Belongs to this phone, so it is not part of a backup. */
export const orientationSlice = createSlice({
  name: 'orientation',
  initialState,
  reducers: {
    updateCalibration(
      state,
      { payload: changes }: PayloadAction<Partial<SensorCalibration>>,
    ) {
      Object.assign(state.calibration, changes);
    },
    markHelpSeen(state) {
      state.hasSeenHelp = true;
    },
  },
  selectors: {
    selectCalibration: state => state.calibration,
    selectHasSeenHelp: state => state.hasSeenHelp,
  },
});

export const { updateCalibration, markHelpSeen } = orientationSlice.actions;
export const { selectCalibration, selectHasSeenHelp } =
  orientationSlice.selectors;
