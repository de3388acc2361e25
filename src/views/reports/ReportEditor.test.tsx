import { screen } from '@testing-library/react-native';

import { selectActiveSite } from '@/slices/sites';
import { lightColors } from '@/theme/colors';
import {
  buildDailyTotal,
  buildReading,
  buildSite,
  TEST_SITE_ID,
} from '@test/builders';
import { findFigure } from '@test/screens/findFigure';
import { pressButton, selectOption } from '@test/screens/formActions';
import { renderReports } from '@test/screens/renderReports';

it('summarizes the current month at first', async () => {
  await renderReports();

  expect(await findFigure('Produced, 20.0 kWh')).toBeOnTheScreen();
});

it('summarizes the selected preset', async () => {
  await renderReports();

  await selectOption('All time');

  expect(await findFigure('Produced, 55.0 kWh')).toBeOnTheScreen();
});

it('starts with the range that it was opened with', async () => {
  await renderReports({ range: { from: '2026-05-20', to: '2026-05-24' } });

  expect(
    screen.getByRole('button', { name: 'To, 24 May 2026' }),
  ).toBeOnTheScreen();
});

it('selects the preset that equals the range it was opened with', async () => {
  await renderReports({ range: { from: '2026-05-20', to: '2026-05-31' } });

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
    'Last month',
  );
});

it('selects no preset for a custom range', async () => {
  await renderReports({ range: { from: '2026-05-20', to: '2026-05-24' } });

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

it('moves the end along when the picked start is after it', async () => {
  await renderReports();
  await selectOption('Last year');

  await pressButton(/^From,/);
  await selectOption('20 May 2026');

  expect(
    screen.getByRole('button', { name: 'To, 20 May 2026' }),
  ).toBeOnTheScreen();
});

it('does not show a loss in the colour of savings', async () => {
  await renderReports({ dailyTotals: [buildDailyTotal({ savings: -2 })] });

  expect(screen.getByText(/€2\.00/)).toHaveStyle({
    color: lightColors.onSurface,
  });
});

it('counts the missing days', async () => {
  await renderReports({ dailyTotals: [buildDailyTotal({ missing: true })] });

  expect(screen.getByText('1 day has no data')).toBeOnTheScreen();
});

it('offers no export for an empty range', async () => {
  await renderReports({ range: { from: '2026-06-01', to: '2026-06-07' } });

  expect(screen.getByText('No data for these dates')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Share/ })).toBeNull();
});

it('explains why a range without readings has no CSV', async () => {
  await renderReports();

  await selectOption('Last month');

  expect(screen.getByText(/daily totals but no readings/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share CSV' })).toBeDisabled();
});

it('names the first day with readings when earlier days have only totals', async () => {
  await renderReports();

  await selectOption('All time');

  expect(screen.getByText('The CSV starts on 14 Jun 2026')).toBeOnTheScreen();
});

it('warns of days without readings after the first reading', async () => {
  await renderReports({
    readings: [buildReading({ ts: '2026-05-20T10:00:00.000Z' })],
  });

  await selectOption('All time');

  expect(screen.getByText("Some days aren't in the CSV")).toBeOnTheScreen();
});

it('shows another site without making it the active one', async () => {
  const { store } = await renderReports({
    sites: [buildSite(), buildSite({ id: 'site-2', name: 'Barn' })],
  });

  await pressButton('Site, Home roof');
  await selectOption('Barn');

  expect(screen.getByText('No history yet')).toBeOnTheScreen();
  expect(selectActiveSite(store.getState()).id).toBe(TEST_SITE_ID);
});
