import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { buildDailyTotal, buildInverterLink, buildSite } from '@test/builders';
import { createTestServices } from '@test/fakes/createTestServices';
import { pressButton, selectOption } from '@test/screens/formActions';
import { renderWithProviders } from '@test/screens/renderWithProviders';

import { HistoryScreen } from './HistoryScreen';

const SUNDAY = 7;

function renderHistory(services = createTestServices()) {
  return renderWithProviders(<HistoryScreen />, {
    services,
    sites: [buildSite()],
    links: [buildInverterLink()],
    dailyTotals: ['2025-11-20', '2026-05-20', '2026-06-14'].map(date =>
      buildDailyTotal({ date }),
    ),
  });
}

function getPeriodButton() {
  return screen.getByRole('button', { name: /Select date$/ });
}

describe('drill-down', () => {
  async function openDayFromYear() {
    await renderHistory();
    await selectOption('Year');
    await pressButton(/^May 2026, Produced/);
    await pressButton(/^20 May, Produced/);
  }

  it('navigates from a year through a month to a day', async () => {
    await openDayFromYear();

    expect(getPeriodButton()).toHaveAccessibleName(/20 May 2026/);
    expect(screen.getByRole('radio', { name: 'Day' })).toBeChecked();
  });

  it('navigates from a week to a day', async () => {
    await renderHistory();
    await selectOption('Week');
    await pressButton('Previous week');

    await pressButton(/^14 June, Produced/);

    expect(getPeriodButton()).toHaveAccessibleName(/^Sun,? 14 Jun 2026/);
  });

  it('returns to the year with the back button', async () => {
    await openDayFromYear();

    await pressButton('Back');
    await pressButton('Back');

    expect(getPeriodButton()).toHaveAccessibleName(/^2026/);
    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });

  if (Platform.OS === 'android') {
    it('returns one level with the hardware back button', async () => {
      await openDayFromYear();

      await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(getPeriodButton()).toHaveAccessibleName(/^May 2026/);
    });
  }
});

describe('stepper', () => {
  it('stops at the current period', async () => {
    await renderHistory();

    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });

  it('stops at the first period with data', async () => {
    await renderHistory();
    await selectOption('Year');

    await pressButton('Previous year');

    expect(
      screen.getByRole('button', { name: 'Previous year' }),
    ).toBeDisabled();
  });

  it('shows today when the current month changes to a day', async () => {
    await renderHistory();
    await pressButton('Previous month');
    await pressButton('Next month');

    await selectOption('Day');

    expect(getPeriodButton()).toHaveAccessibleName(/15 Jun 2026/);
  });

  it('opens the month that is chosen in the picker', async () => {
    await renderHistory();
    await pressButton(/Select date$/);
    await pressButton('Previous year');

    await selectOption('November 2025');

    expect(getPeriodButton()).toHaveAccessibleName(/^November 2025/);
  });

  it('disables future months in the picker', async () => {
    await renderHistory();

    await pressButton(/Select date$/);

    expect(screen.getByRole('radio', { name: 'July 2026' })).toBeDisabled();
  });

  it("starts the week on the locale's first weekday", async () => {
    const services = createTestServices();
    services.device.setLocale({ firstWeekday: SUNDAY });
    await renderHistory(services);

    await selectOption('Week');

    expect(getPeriodButton()).toHaveAccessibleName(/^14 Jun – 20 Jun 2026/);
  });
});

it('opens Reports for the elapsed part of the shown period', async () => {
  const { onNavigate } = await renderHistory();

  await pressButton('Share a report');

  expect(onNavigate.mock.lastCall).toMatchObject([
    {
      payload: {
        name: 'Reports',
        params: { range: { from: '2026-06-01', to: '2026-06-15' } },
      },
    },
  ]);
});
