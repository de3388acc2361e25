import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { setSyncFailure } from '@/slices/syncFailures';
import { resetSyncProgress } from '@/slices/syncProgress';
import {
  buildInverterLink,
  buildLiveReading,
  buildSite,
  TEST_SITE_ID,
} from '@test/builders';
import { findFigure } from '@test/screens/findFigure';
import { listAnnouncements } from '@test/screens/listAnnouncements';
import { renderDashboard } from '@test/screens/renderDashboard';

function pressRefresh() {
  return userEvent.press(screen.getByRole('button', { name: 'Refresh' }));
}

describe('age of a reading from 13:00', () => {
  it.each([
    ['Updated just now', '2026-06-15T11:00:30.000Z'],
    ['Updated 15 min ago', '2026-06-15T11:15:00.000Z'],
    ['Updated 13:00', '2026-06-15T11:16:00.000Z'],
    ['16 min old', '2026-06-15T11:16:00.000Z'],
    ['3 h old', '2026-06-15T14:30:00.000Z'],
    ['Inverter asleep', '2026-06-15T21:00:00.000Z'],
    ['2 days old', '2026-06-17T12:00:00.000Z'],
  ])('shows "%s" at %s', async (expectedText, now) => {
    await renderDashboard({ now });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('advises checking an inverter that has sent nothing for 2 hours', async () => {
    const now = '2026-06-15T13:00:00.000Z';
    await renderDashboard({
      now,
      links: [buildInverterLink({ lastSyncAt: now })],
    });

    expect(screen.getByText(/Check the inverter/)).toBeOnTheScreen();
  });

  it('does not present a stale reading as current', async () => {
    await renderDashboard({ now: '2026-06-15T11:16:00.000Z' });

    expect(await findFigure('Last reading, 6.40 kW')).toBeOnTheScreen();
  });
});

describe('manual refresh', () => {
  beforeEach(() => {
    jest.clearAllMocks();
  });

  it('shows the new reading after a pull', async () => {
    const { services } = await renderDashboard();
    services.inverter.setData({
      liveReading: buildLiveReading({ powerW: 7100 }),
    });

    const { refreshControl } = screen.getByTestId('screen-scroll-view').props;
    await act(refreshControl.props.onRefresh);

    expect(await findFigure('Producing now, 7.10 kW')).toBeOnTheScreen();
  });

  it('announces success', async () => {
    await renderDashboard();

    await pressRefresh();

    await waitFor(() => expect(listAnnouncements()).toContain('Refreshed'));
  });

  it('announces failure', async () => {
    const { services } = await renderDashboard();
    services.inverter.setFailure('timeout');

    await pressRefresh();

    await waitFor(() =>
      expect(listAnnouncements()).toContain("Couldn't refresh"),
    );
  });

  it.each([
    ['unreachable', "Solis can't be reached"],
    ['timeout', "Solis didn't answer in time"],
    ['rate_limited', 'Solis is limiting requests'],
    ['auth', 'Solis says: “No authority”'],
  ])(
    'explains the failure "%s" above the cached values',
    async (kind, expectedText) => {
      const { services } = await renderDashboard();
      services.inverter.setFailure(kind, { providerMessage: 'No authority' });

      await pressRefresh();

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
      expect(await findFigure(/^Produced today, 20.0 kWh/)).toBeOnTheScreen();
    },
  );

  it('stays enabled while the cloud is unreachable', async () => {
    await renderDashboard({
      links: [buildInverterLink({ status: 'offline' })],
    });

    expect(screen.getByRole('button', { name: 'Refresh' })).toBeEnabled();
  });
});

it.each([
  ['auth_failed', 'Fix connection'],
  ['untested', 'Enter keys'],
])(
  'navigates from the link status "%s" to Inverter Link',
  async (status, buttonName) => {
    const { onNavigate } = await renderDashboard({
      links: [buildInverterLink({ status })],
    });

    await userEvent.press(screen.getByRole('button', { name: buttonName }));

    expect(onNavigate.mock.lastCall[0].payload.name).toBe('InverterLink');
  },
);

describe('backfill', () => {
  const sites = [buildSite({ installDate: '2022-05-01' })];
  const resetAction = resetSyncProgress({
    siteId: TEST_SITE_ID,
    plantKey: null,
  });

  it('shows progress while history is absent', async () => {
    await renderDashboard({ sites, actions: [resetAction] });

    expect(
      screen.getByRole('progressbar', { name: 'Loading your history' }),
    ).toBeOnTheScreen();
  });

  it('says that it is paused after a quota response', async () => {
    const failure = {
      kind: 'rate_limited',
      providerMessage: null,
      failureCount: 1,
      failedAtMs: 0,
      retryAtMs: 1,
    };
    await renderDashboard({
      sites,
      actions: [
        resetAction,
        setSyncFailure({ siteId: TEST_SITE_ID, stage: 'backfill', failure }),
      ],
    });

    expect(screen.getByText(/^Paused for now/)).toBeOnTheScreen();
  });
});
