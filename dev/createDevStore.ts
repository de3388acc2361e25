import type { PlantConnection } from '@/api/InverterProvider';
import type { Site } from '@/domain/entities/site';
import { selectSiteLink } from '@/slices/links';
import { selectActiveSite, selectSites } from '@/slices/sites';
import { createStore } from '@/store';

import { createFakeInverter } from './fakeInverter';
import { createFakePriceService } from './fakePriceService';
import type { DeviceServices } from './memory/createMemoryServices';
import type { Switches } from './switches';

/** The app's store on the fake inverter clouds and the fake price service. */
export function createDevStore(
  deviceServices: DeviceServices,
  switches: Switches,
) {
  const { clock } = deviceServices;
  const options = { clock, switches, findInstallation: findSite };
  const { store, dependencies } = createStore({
    ...deviceServices,
    inverterProviders: {
      solis: createFakeInverter({ ...options, brand: 'solis' }),
      sungrow: createFakeInverter({ ...options, brand: 'sungrow' }),
    },
    priceProvider: createFakePriceService(clock, switches),
  });

  /** A connection test precedes the link, so it uses the active site. */
  function findSite({ plantId, timeZone }: PlantConnection): Site | null {
    const state = store.getState();
    const linkedSite = selectSites(state).find(
      site =>
        site.timeZone === timeZone &&
        selectSiteLink(state, site.id)?.plantId === plantId,
    );
    return linkedSite ?? selectActiveSite(state);
  }

  return { store, dependencies };
}
