import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import { PROVIDER_ERROR_KINDS } from '@/api/ProviderError';
import { idSchema } from '@/domain/entities/primitives';

import { removeSiteLink, setLink } from './links';
import { removeSite } from './sites';

/** `recent` loads the last 90 days of totals and today's readings. */
const syncStageSchema = z.enum(['live', 'recent', 'backfill', 'prices']);

const syncFailureSchema = z.object({
  /** `storage`: the disk is full or the keychain is locked. */
  kind: z.enum([...PROVIDER_ERROR_KINDS, 'storage']),
  providerMessage: z.string().nullable(),
  /** Consecutive failures of this kind. */
  failureCount: z.int().positive(),
  failedAtMs: z.number(),
  /** Null when a retry cannot succeed without the user. */
  retryAtMs: z.number().nullable(),
});

export const syncFailuresStateSchema = z.record(
  idSchema,
  z.partialRecord(syncStageSchema, syncFailureSchema),
);

export type SyncStage = z.infer<typeof syncStageSchema>;
export type SyncFailure = z.infer<typeof syncFailureSchema>;

export interface SiteStage {
  siteId: string;
  stage: SyncStage;
}

const initialState: z.infer<typeof syncFailuresStateSchema> = {};

/** The last failure by site ID and stage. Persisted, so a quota pause survives a restart. */
export const syncFailuresSlice = createSlice({
  name: 'syncFailures',
  initialState,
  reducers: {
    setSyncFailure(
      state,
      {
        payload: { siteId, stage, failure },
      }: PayloadAction<SiteStage & { failure: SyncFailure }>,
    ) {
      state[siteId] = { ...state[siteId], [stage]: failure };
    },
    clearSyncFailure(state, { payload }: PayloadAction<SiteStage>) {
      delete state[payload.siteId]?.[payload.stage];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(removeSite, (state, { payload: siteId }) => {
        delete state[siteId];
      })
      .addCase(removeSiteLink, (state, { payload: siteId }) => {
        delete state[siteId];
      })
      .addCase(setLink, (state, { payload: link }) => {
        delete state[link.siteId];
      }),
  selectors: {
    selectSyncFailures: state => state,
    selectSyncFailure: (state, siteId: string, stage: SyncStage) =>
      state[siteId]?.[stage] ?? null,
  },
});

export const { setSyncFailure, clearSyncFailure } = syncFailuresSlice.actions;
export const { selectSyncFailures, selectSyncFailure } =
  syncFailuresSlice.selectors;
