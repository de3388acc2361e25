import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildDailyTotal, buildSite, TEST_SITE_ID } from '@test/builders';
import { findFigure } from '@test/screens/findFigure';
import { renderApp } from '@test/screens/renderApp';

function openTab(name: string) {
  return fireEvent.press(screen.getByRole('tab', { name }));
}

async function storeTotalWhileHistoryIsHidden() {
  const { dependencies } = await renderApp({
    sites: [buildSite()],
    dailyTotals: [buildDailyTotal()],
  });
  await openTab('History');
  await openTab('More');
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

  await openTab('History');

  expect(await findFigure('Produced, 33.0 kWh')).toBeOnTheScreen();
});
