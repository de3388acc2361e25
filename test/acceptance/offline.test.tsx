import { act, screen } from '@testing-library/react-native';

import { flushState } from '@/workflows/storage/flushState';
import { syncSite } from '@/workflows/sync/syncSite';
import {
  buildInverterLink,
  buildSite,
  TEST_DATE,
  TEST_SITE_ID,
} from '@test/builders';
import { findFigure } from '@test/screens/findFigure';
import { renderApp } from '@test/screens/renderApp';
import { createTestStore } from '@test/stores/createTestStore';

/** Syncs once, then restarts the app 53 minutes later without a network. */
async function openInAirplaneMode() {
  const { store, services } = await createTestStore({
    sites: [buildSite({ installDate: TEST_DATE })],
    links: [buildInverterLink()],
  });
  await store.dispatch(syncSite(TEST_SITE_ID));
  await store.dispatch(flushState());

  services.clock.advanceMinutes(53);
  services.network.setIsOnline(false);
  return renderApp({ services });
}

describe('acceptance check 11: airplane mode', () => {
  it('shows the offline banner with the cached values', async () => {
    await openInAirplaneMode();

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(await findFigure('Last reading, 6.40 kW')).toBeOnTheScreen();
    expect(await findFigure(/^Produced today, 20.0 kWh/)).toBeOnTheScreen();
  });

  it('disables the refresh button and pull to refresh', async () => {
    await openInAirplaneMode();
    await screen.findByText("You're offline");

    expect(screen.getByRole('button', { name: 'Refresh' })).toBeDisabled();
    expect(
      screen.getByTestId('screen-scroll-view').props.refreshControl,
    ).toBeUndefined();
  });

  it('enables refresh when the network returns', async () => {
    const { services } = await openInAirplaneMode();
    await screen.findByText("You're offline");

    await act(() => services.network.setIsOnline(true));

    expect(
      await screen.findByRole('button', { name: 'Refresh', disabled: false }),
    ).toBeOnTheScreen();
  });
});
