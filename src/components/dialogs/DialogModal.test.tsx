import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@test/screens/renderComponent';

import { DialogModal } from './DialogModal';

jest.useFakeTimers();

async function pressBackdropAfter(delayMs) {
  const onDismiss = jest.fn();
  await renderComponent(<DialogModal title="Theme" onDismiss={onDismiss} />);
  await act(() => jest.advanceTimersByTimeAsync(delayMs));
  await fireEvent.press(screen.getByTestId('backdrop'));
  return onDismiss;
}

it('is dismissed by a tap on its backdrop', async () => {
  expect(await pressBackdropAfter(1000)).toHaveBeenCalledTimes(1);
});

it('ignores the second tap of the double tap that opened it', async () => {
  expect(await pressBackdropAfter(150)).not.toHaveBeenCalled();
});
