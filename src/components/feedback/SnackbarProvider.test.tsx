import { act, fireEvent, screen } from '@testing-library/react-native';

import { PillButton } from '@/components/buttons/PillButton';
import { renderComponent } from '@test/screens/renderComponent';

import { SnackbarProvider, useSnackbar } from './SnackbarProvider';

jest.useFakeTimers();

function SaveButton() {
  const { showSnackbar } = useSnackbar();
  return <PillButton label="Save" onPress={() => showSnackbar('Saved')} />;
}

it('shows a message until its timeout', async () => {
  await renderComponent(
    <SnackbarProvider>
      <SaveButton />
    </SnackbarProvider>,
  );

  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(6000));
  expect(screen.queryByText('Saved')).toBeNull();
});
