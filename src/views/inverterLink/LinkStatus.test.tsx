import { screen } from '@testing-library/react-native';

import { buildInverterLink } from '@test/builders';
import { renderWithProviders } from '@test/screens/renderWithProviders';

import { LinkStatus } from './LinkStatus';

it.each([
  ['auth_failed', /^Check that you copied each value/],
  ['offline', /^Check your internet connection/],
])('shows advice for the status "%s"', async (status, expectedAdvice) => {
  await renderWithProviders(
    <LinkStatus link={buildInverterLink({ status })} timeZone="UTC" />,
  );

  expect(screen.getByText(expectedAdvice)).toBeVisible();
});
