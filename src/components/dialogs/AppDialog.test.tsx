import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { pressButton } from '@test/screens/formActions';
import { renderWithProviders } from '@test/screens/renderWithProviders';

import { AppDialog } from './AppDialog';

function OpenDialog({ title }: { title: string }) {
  const [isVisible, setIsVisible] = useState(true);

  return (
    <AppDialog
      visible={isVisible}
      title={title}
      onDismiss={() => setIsVisible(false)}
    >
      {null}
    </AppDialog>
  );
}

const renderTwoDialogs = () =>
  renderWithProviders(
    <>
      <OpenDialog title="First" />
      <OpenDialog title="Second" />
    </>,
  );

it('shows one dialog at a time', async () => {
  await renderTwoDialogs();

  expect(screen.getByRole('heading')).toHaveTextContent('First');
});

it('shows the next dialog once the first has closed', async () => {
  await renderTwoDialogs();

  await pressButton('Close');

  expect(screen.getByRole('heading')).toHaveTextContent('Second');
});
