import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';

import type { StorageOpenResult } from '@/services';

/**
 * `corrupt`: the key is right, but the manifest or the state is invalid.
 * `newer_format`: a later release wrote the data.
 * `unavailable`: the storage could not be opened, for example on a full disk.
 */
export type StorageStatus =
  StorageOpenResult | 'opening' | 'corrupt' | 'newer_format' | 'unavailable';

interface RuntimeState {
  storageStatus: StorageStatus;
  /** The last write of the persisted state failed. */
  hasUnsavedState: boolean;
  isOnline: boolean;
}

const initialState: RuntimeState = {
  storageStatus: 'opening',
  hasUnsavedState: false,
  isOnline: true,
};

/** The state of this process. It is not persisted. */
export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState,
  reducers: {
    setStorageStatus(state, { payload }: PayloadAction<StorageStatus>) {
      state.storageStatus = payload;
    },
    setHasUnsavedState(state, { payload }: PayloadAction<boolean>) {
      state.hasUnsavedState = payload;
    },
    setIsOnline(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
  },
  selectors: {
    selectStorageStatus: state => state.storageStatus,
    selectHasUnsavedState: state => state.hasUnsavedState,
    selectIsOnline: state => state.isOnline,
  },
});

export const { setStorageStatus, setHasUnsavedState, setIsOnline } =
  runtimeSlice.actions;
export const { selectStorageStatus, selectHasUnsavedState, selectIsOnline } =
  runtimeSlice.selectors;
