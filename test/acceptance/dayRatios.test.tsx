import { screen } from '@testing-library/react-native';

import { buildDailyTotal, buildSite } from '@test/builders';
import { findFigure } from '@test/screens/findFigure';
import { pressButton, selectTab } from '@test/screens/formActions';
import { renderApp } from '@test/screens/renderApp';

async function openDayFromTab(tabName: string) {
  await renderApp({
    sites: [buildSite()],
    dailyTotals: [
      buildDailyTotal({
        date: '2026-06-14',
        productionKwh: 20,
        exportKwh: 8,
        consumptionKwh: 15,
      }),
    ],
  });
  await selectTab(tabName);
  await pressButton(/^14 June/);
}

describe('acceptance check 4: the ratios of a day', () => {
  it.each(['History', 'Calendar'])(
    'shows both ratios of a day that is opened from %s',
    async tabName => {
      await openDayFromTab(tabName);

      expect(await findFigure('Self-consumption, 60 %')).toBeOnTheScreen();
      expect(await findFigure('Self-sufficiency, 80 %')).toBeOnTheScreen();
    },
  );

  it('returns from the day to the Calendar', async () => {
    await openDayFromTab('Calendar');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Calendar' })).toBeOnTheScreen();
  });
});
