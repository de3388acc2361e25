import type { InverterLink } from '@/domain/entities/inverterLink';
import { selectSiteLink } from '@/slices/links';
import type { RootState } from '@/slices/rootReducer';
import { selectSyncProgress } from '@/slices/syncProgress';

export type SitePlant = Pick<InverterLink, 'siteId' | 'brand' | 'plantId'>;

export function getPlantKey({ brand, plantId }: SitePlant): string {
  return `${brand}/${plantId}`;
}

/** The plant that the site's series come from. Null for a site that was never linked. */
export function selectStoredPlantKey(
  state: RootState,
  siteId: string,
): string | null {
  const link = selectSiteLink(state, siteId);
  return link ? getPlantKey(link) : selectSyncProgress(state, siteId).plantKey;
}

/** True when linking `plant` deletes the history of another plant. */
export function selectReplacesHistory(
  state: RootState,
  plant: SitePlant,
): boolean {
  const storedPlantKey = selectStoredPlantKey(state, plant.siteId);
  return storedPlantKey !== null && storedPlantKey !== getPlantKey(plant);
}
