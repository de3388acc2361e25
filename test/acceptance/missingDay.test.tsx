import { screen, within } from '@testing-library/react-native';

import { buildDailyTotal, buildSite } from '@test/builders';
import { findFigure } from '@test/screens/findFigure';
import { selectTab } from '@test/screens/formActions';
import { renderApp } from '@test/screens/renderApp';

async function openCalendar() {
  await renderApp({
    sites: [buildSite()],
    dailyTotals: [
      buildDailyTotal({ date: '2026-06-10', productionKwh: 40 }),
      buildDailyTotal({
        date: '2026-06-11',
        productionKwh: 9,
        completeness: 0.3,
        missing: true,
      }),
      buildDailyTotal({ date: '2026-06-12', productionKwh: 20 }),
    ],
  });
  await selectTab('Calendar');
}

describe('acceptance check 5: a day at completeness 0.3', () => {
  it('is hatched and labelled "no data"', async () => {
    await openCalendar();

    const day = within(
      screen.getByRole('button', { name: '11 June, no data' }),
    );

    expect(day.getByTestId('hatching')).toBeOnTheScreen();
    expect(day.getByText('no data')).toBeOnTheScreen();
  });

  it('is excluded from the monthly average', async () => {
    await openCalendar();

    expect(
      await findFigure('Daily average, 30.0 kWh, over 2 days with data'),
    ).toBeOnTheScreen();
  });
});
