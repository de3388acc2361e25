import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/screens/formActions';
import { renderWithProviders } from '@test/screens/renderWithProviders';

import { AboutScreen } from './AboutScreen';

it('shows the app version', async () => {
  await renderWithProviders(<AboutScreen />);

  expect(screen.getByText('Version 1.0.0')).toBeVisible();
});

it('opens the licenses', async () => {
  const { onNavigate } = await renderWithProviders(<AboutScreen />);

  await pressButton(/^Open-source licences/);

  expect(onNavigate.mock.lastCall[0].payload.name).toBe('Licenses');
});
