import { screen } from '@testing-library/react-native';

import { buildSite } from '@test/builders';
import { findFigure } from '@test/screens/findFigure';
import {
  dragSlider,
  fillFields,
  pressButton,
  selectTab,
} from '@test/screens/formActions';
import { renderApp } from '@test/screens/renderApp';
import { buildRecentDays } from '@test/timeSeries';

it('acceptance check 7: a battery of 0 kWh saves nothing and lengthens the payback', async () => {
  await renderApp({ sites: [buildSite()], dailyTotals: buildRecentDays(365) });
  await selectTab('More');
  await pressButton(/^Upgrade simulator/);
  await fillFields({
    'Added panels': '3',
    'Panel cost': '3000',
    'Added battery': '10',
    'Battery cost': '5000',
    'Price change per year': '0',
  });
  expect(await findFigure('Battery €642')).toBeOnTheScreen();
  expect(await findFigure('Payback, best case, Year 8')).toBeOnTheScreen();

  await dragSlider(0, 'Battery');

  expect(await findFigure('Payback, best case, Year 17')).toBeOnTheScreen();
  expect(screen.getAllByRole('group', { name: 'Battery €0' })).toHaveLength(2);
  expect(
    screen.getByText(
      'No battery is added, but its cost of €5,000 still counts.',
    ),
  ).toBeOnTheScreen();
});
