import { createTestServices } from '@test/fakes/createTestServices';
import { pressButton, selectOption } from '@test/screens/formActions';
import { renderWithProviders } from '@test/screens/renderWithProviders';

import { TimePickerSheet } from './TimePickerSheet';

async function renderSheet(value, { uses24HourClock = true } = {}) {
  const onSelect = jest.fn();
  const services = createTestServices();
  services.device.setLocale({ uses24HourClock });
  await renderWithProviders(
    <TimePickerSheet
      title="Summary time"
      value={value}
      onSelect={onSelect}
      onDismiss={jest.fn()}
    />,
    { services },
  );
  return onSelect;
}

it('reports the selected hour and minute as HH:mm', async () => {
  const onSelect = await renderSheet('20:00');

  await selectOption('Hour, 07');
  await selectOption('Minute, 05');
  await pressButton('Save');

  expect(onSelect.mock.calls).toEqual([['07:05']]);
});

it('keeps a minute that lies between two options', async () => {
  const onSelect = await renderSheet('20:07');

  await selectOption('Hour, 18');
  await pressButton('Save');

  expect(onSelect).toHaveBeenCalledWith('18:07');
});

it.each([
  ['12 am', '00:30'],
  ['12 pm', '12:30'],
  ['7 pm', '19:30'],
])('reports %s of a 12-hour clock as %s', async (hour, expected) => {
  const onSelect = await renderSheet('20:30', { uses24HourClock: false });

  await selectOption(`Hour, ${hour}`);
  await pressButton('Save');

  expect(onSelect).toHaveBeenCalledWith(expected);
});

it('reports nothing when it is closed', async () => {
  const onSelect = await renderSheet('20:00');

  await selectOption('Hour, 07');
  await pressButton('Close');

  expect(onSelect).not.toHaveBeenCalled();
});
