import { act, screen } from '@testing-library/react-native';

import { buildDailyTotal, buildSite, TEST_SITE_ID } from '@test/builders';
import { findFigure } from '@test/screens/findFigure';
import { selectTab } from '@test/screens/formActions';
import { renderApp } from '@test/screens/renderApp';

async function storeTotalWhileHistoryIsHidden() {
  const { dependencies } = await renderApp({
    sites: [buildSite()],
    dailyTotals: [buildDailyTotal()],
  });
  await selectTab('History');
  await selectTab('More');
  await act(() =>
    dependencies.database.upsertDailyTotals(TEST_SITE_ID, [
      buildDailyTotal({ productionKwh: 33 }),
    ]),
  );
}

it('does not update a hidden screen', async () => {
  await storeTotalWhileHistoryIsHidden();

  expect(
    screen.getByLabelText(/^Produced, 20\.0/, { includeHiddenElements: true }),
  ).toBeDefined();
});

it('updates a screen when it regains focus', async () => {
  await storeTotalWhileHistoryIsHidden();

  await selectTab('History');

  expect(await findFigure('Produced, 33.0 kWh')).toBeOnTheScreen();
});
