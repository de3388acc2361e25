import { pressButton, swipeAdjustable } from '@test/screens/formActions';
import { renderComponent } from '@test/screens/renderComponent';

import { TimePickerDialog } from './TimePickerDialog';

jest.useFakeTimers();

async function renderDialog(value) {
  const onSelect = jest.fn();
  await renderComponent(
    <TimePickerDialog
      visible
      title="Summary time"
      value={value}
      onSelect={onSelect}
      onDismiss={jest.fn()}
    />,
  );
  return onSelect;
}

it('reports the confirmed time as HH:mm', async () => {
  const onSelect = await renderDialog('07:05');

  await pressButton('Done');

  expect(onSelect).toHaveBeenCalledWith('07:05');
});

it.each([
  ['23:45', 'increment', '00:00'],
  ['00:00', 'decrement', '23:45'],
])('steps %s by a screen-reader %s to %s', async (value, action, expected) => {
  const onSelect = await renderDialog(value);

  await swipeAdjustable('Summary time', action);
  await pressButton('Done');

  expect(onSelect).toHaveBeenCalledWith(expected);
});
