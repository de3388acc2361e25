import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { PillButton } from '@/components/buttons/PillButton';
import { Screen } from '@/components/screens/Screen';
import { renderComponent } from '@test/screens/renderComponent';

import { SnackbarProvider, useSnackbar } from './SnackbarProvider';

jest.useFakeTimers();

function SaveButton() {
  const { showSnackbar } = useSnackbar();
  return <PillButton label="Save" onPress={() => showSnackbar('Saved')} />;
}

/** The `bottom` style of the nearest ancestor that has one. */
function getBottomOffset(element) {
  return (
    StyleSheet.flatten(element.props.style)?.bottom ??
    getBottomOffset(element.parent)
  );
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

it('shows a message above a tall footer', async () => {
  await renderComponent(
    <SnackbarProvider>
      <Screen footer={<SaveButton />} />
    </SnackbarProvider>,
  );
  await fireEvent(screen.getByTestId('screen-footer'), 'layout', {
    nativeEvent: { layout: { height: 200 } },
  });

  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(getBottomOffset(screen.getByText('Saved'))).toBe(200);
});
