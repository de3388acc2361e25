import { screen } from '@testing-library/react-native';

import { NO_ENERGY } from '@/domain/energy/energyTotals';
import {
  buildDailyTotal,
  buildInverterLink,
  buildSite,
  TEST_DATE,
} from '@test/builders';
import { createTestServices } from '@test/fakes/createTestServices';
import { findFigure } from '@test/screens/findFigure';
import { renderWithProviders } from '@test/screens/renderWithProviders';
import type { TestStoreOptions } from '@test/stores/createTestStore';

import { CalendarScreen } from './CalendarScreen';

const SUNDAY = 7;
const TODAY = buildDailyTotal({
  date: TEST_DATE,
  productionKwh: 9,
  missing: true,
});

function renderCalendar(options: TestStoreOptions = {}) {
  return renderWithProviders(<CalendarScreen />, {
    sites: [buildSite()],
    links: [buildInverterLink()],
    dailyTotals: [
      buildDailyTotal({ date: '2026-06-13', productionKwh: 55.9 }),
      buildDailyTotal({ date: '2026-06-14', productionKwh: 20 }),
      TODAY,
    ],
    ...options,
  });
}

it('includes today in the monthly total', async () => {
  await renderCalendar();

  expect(await findFigure('Monthly total, 84.9 kWh')).toBeOnTheScreen();
});

it('shows the best day', async () => {
  await renderCalendar();

  expect(await findFigure('Best day, 55.9 kWh, 13 June')).toBeOnTheScreen();
});

it('rounds the legend up from the best day', async () => {
  await renderCalendar();

  expect(
    screen.getByRole('img', { name: /from 0 to 60 kWh/ }),
  ).toBeOnTheScreen();
});

it('shows an incomplete today with its value so far', async () => {
  await renderCalendar();

  expect(
    screen.getByRole('button', { name: '15 June, Today, 9.0 kWh' }),
  ).toBeOnTheScreen();
});

it('does not label today as missing before its first reading', async () => {
  await renderCalendar({
    dailyTotals: [buildDailyTotal({ date: '2026-06-14' })],
  });

  expect(
    screen.getByRole('button', { name: '15 June, Today, No reading yet' }),
  ).toBeOnTheScreen();
});

it('leaves future dates and dates that are not loaded blank', async () => {
  await renderCalendar();

  expect(screen.getAllByRole('button', { name: /^\d+ June/ })).toHaveLength(3);
});

it('shows a measured 0 kWh as a value', async () => {
  await renderCalendar({ dailyTotals: [buildDailyTotal(NO_ENERGY)] });

  expect(
    screen.getByRole('button', { name: '14 June, 0.0 kWh' }),
  ).toBeOnTheScreen();
});

it('has no average on the first day', async () => {
  await renderCalendar({ dailyTotals: [TODAY] });

  expect(await findFigure(/^Daily average, Not available/)).toBeOnTheScreen();
});

it('follows the MWh setting', async () => {
  await renderCalendar({ settings: { units: 'MWh' } });

  expect(screen.getByText('0.056')).toBeOnTheScreen();
});

it("starts the weeks on the locale's first weekday", async () => {
  const services = createTestServices();
  services.device.setLocale({ firstWeekday: SUNDAY });
  await renderCalendar({ services });

  const [firstHeading] = screen.getAllByText(/^[MTWFS]$/, {
    includeHiddenElements: true,
  });

  expect(firstHeading).toHaveTextContent('S');
});

it('offers to connect an unlinked site', async () => {
  await renderCalendar({ links: [], dailyTotals: [] });

  expect(
    screen.getByRole('button', { name: 'Connect inverter' }),
  ).toBeOnTheScreen();
});
