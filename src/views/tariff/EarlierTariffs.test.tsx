import { screen } from '@testing-library/react-native';

import { selectSite } from '@/slices/sites';
import { buildSite } from '@test/builders';
import { pressButton, selectOption } from '@test/screens/formActions';
import { renderWithProviders } from '@test/screens/renderWithProviders';

import { EarlierTariffs } from './EarlierTariffs';

const SITE = buildSite({
  earlierTariffs: [
    { ...buildSite({ fixedTariff: 0.21 }), lastDate: '2024-12-31' },
    { ...buildSite({ fixedTariff: 0.27 }), lastDate: '2026-06-09' },
  ],
});

function renderTariffs() {
  return renderWithProviders(<EarlierTariffs site={SITE} />, { sites: [SITE] });
}

it('lists the latest tariff first', async () => {
  await renderTariffs();

  expect(screen.getAllByRole('button')[0]).toHaveAccessibleName(
    /^Fixed price · €0\.27/,
  );
});

it('moves the last day of the pressed tariff', async () => {
  const { store } = await renderTariffs();

  await pressButton(/^Fixed price · €0\.27/);
  await selectOption('3 June 2026');

  await screen.findByText('Tariff saved.');
  expect(selectSite(store.getState(), SITE.id).earlierTariffs).toMatchObject([
    { fixedTariff: 0.21, lastDate: '2024-12-31' },
    { fixedTariff: 0.27, lastDate: '2026-06-03' },
  ]);
});
