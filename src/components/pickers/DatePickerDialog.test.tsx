import { pressButton, swipeAdjustable } from '@test/screens/formActions';
import { renderWithProviders } from '@test/screens/renderWithProviders';

import { DatePickerDialog } from './DatePickerDialog';

async function renderDialog() {
  const onSelect = jest.fn();
  await renderWithProviders(
    <DatePickerDialog
      visible
      title="Install date"
      value="2022-05-31"
      minDate="2022-01-10"
      maxDate="2023-02-20"
      onSelect={onSelect}
      onDismiss={jest.fn()}
    />,
  );
  return onSelect;
}

it('reports the confirmed day as an ISO date', async () => {
  const onSelect = await renderDialog();

  await pressButton('Done');

  expect(onSelect).toHaveBeenCalledWith('2022-05-31');
});

it.each([
  ['Day', 'increment', '2022-06-01'],
  ['Month', 'decrement', '2022-04-30'],
  ['Year', 'decrement', '2022-01-10'],
  ['Year', 'increment', '2023-02-20'],
])(
  'selects by a screen-reader %s %s the date %s',
  async (name, action, expected) => {
    const onSelect = await renderDialog();

    await swipeAdjustable(name, action);
    await pressButton('Done');

    expect(onSelect).toHaveBeenCalledWith(expected);
  },
);
