import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { pressButton } from '@test/screens/formActions';
import { renderWithProviders } from '@test/screens/renderWithProviders';

import { AppErrorBoundary } from './AppErrorBoundary';

jest.mock('@/log');

it('renders its children again after "Try again"', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error('Render failure');
    return <Text>Dashboard</Text>;
  }
  await renderWithProviders(
    <AppErrorBoundary>
      <Content />
    </AppErrorBoundary>,
  );

  shouldThrow = false;
  await pressButton('Try again');

  expect(screen.getByText('Dashboard')).toBeOnTheScreen();
});
