import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import { idSchema } from '@/domain/entities/primitives';
import type { Site } from '@/domain/entities/site';
import { siteSchema } from '@/domain/entities/site';

export const sitesStateSchema = z.object({
  items: z.array(siteSchema),
  activeSiteId: idSchema.nullable(),
});

const initialState: z.infer<typeof sitesStateSchema> = {
  items: [],
  activeSiteId: null,
};

export const sitesSlice = createSlice({
  name: 'sites',
  initialState,
  reducers: {
    addSite(state, { payload: site }: PayloadAction<Site>) {
      state.items.push(site);
      state.activeSiteId = site.id;
    },
    updateSite(
      state,
      {
        payload,
      }: PayloadAction<{ siteId: string; changes: Partial<Omit<Site, 'id'>> }>,
    ) {
      const site = state.items.find(({ id }) => id === payload.siteId);
      if (site) Object.assign(site, payload.changes);
    },
    /** Every slice with data of a site also handles this action. */
    removeSite(state, { payload: siteId }: PayloadAction<string>) {
      state.items = state.items.filter(({ id }) => id !== siteId);
      if (state.activeSiteId === siteId) state.activeSiteId = null;
    },
    setActiveSite(state, { payload: siteId }: PayloadAction<string>) {
      if (state.items.some(({ id }) => id === siteId))
        state.activeSiteId = siteId;
    },
  },
  selectors: {
    selectSites: state => state.items,
    selectSite: (state, siteId: string) =>
      state.items.find(({ id }) => id === siteId) ?? null,
    /** Null only when no site exists. */
    selectActiveSite: state =>
      state.items.find(({ id }) => id === state.activeSiteId) ??
      state.items[0] ??
      null,
  },
});

export const { addSite, updateSite, removeSite, setActiveSite } =
  sitesSlice.actions;
export const { selectSites, selectSite, selectActiveSite } =
  sitesSlice.selectors;
