import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';

import type { InverterLink } from '@/domain/entities/inverterLink';

import { removeSite } from './sites';

type LinkChanges = Partial<
  Pick<InverterLink, 'status' | 'lastSyncAt' | 'hasMeter'>
>;

const initialState: InverterLink[] = [];

function omitSiteLink(links: InverterLink[], siteId: string): InverterLink[] {
  return links.filter(link => link.siteId !== siteId);
}

export const linksSlice = createSlice({
  name: 'links',
  initialState,
  reducers: {
    /** A site has at most one link, so this replaces an earlier one. */
    setLink: (state, { payload: link }: PayloadAction<InverterLink>) => [
      ...omitSiteLink(state, link.siteId),
      link,
    ],
    updateLink(
      state,
      { payload }: PayloadAction<{ linkId: string; changes: LinkChanges }>,
    ) {
      const link = state.find(({ id }) => id === payload.linkId);
      if (link) Object.assign(link, payload.changes);
    },
    removeSiteLink: (state, { payload: siteId }: PayloadAction<string>) =>
      omitSiteLink(state, siteId),
  },
  extraReducers: builder =>
    builder.addCase(removeSite, (state, { payload: siteId }) =>
      omitSiteLink(state, siteId),
    ),
  selectors: {
    selectLinks: state => state,
    selectSiteLink: (state, siteId: string) =>
      state.find(link => link.siteId === siteId) ?? null,
  },
});

export const { setLink, updateLink, removeSiteLink } = linksSlice.actions;
export const { selectLinks, selectSiteLink } = linksSlice.selectors;
