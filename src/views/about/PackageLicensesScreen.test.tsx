import { screen } from '@testing-library/react-native';

import { fillFields, pressButton } from '@test/screens/formActions';
import { renderWithProviders } from '@test/screens/renderWithProviders';

import { PackageLicensesScreen } from './PackageLicensesScreen';

it('shows the license text of a search result', async () => {
  await renderWithProviders(<PackageLicensesScreen />);

  await fillFields({ Search: ' Luxon ' });
  await pressButton('luxon, MIT');

  expect(
    screen.getByText(/JS Foundation.*Permission is hereby granted/),
  ).toBeOnTheScreen();
});

it('shows a message when no package matches', async () => {
  await renderWithProviders(<PackageLicensesScreen />);

  await fillFields({ Search: 'no-such-package' });

  expect(screen.getByText('Nothing matches. Try another word.')).toBeVisible();
});
