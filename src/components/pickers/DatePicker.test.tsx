import { screen } from '@testing-library/react-native';

import { pressButton, selectOption } from '@test/screens/formActions';
import { listAnnouncements } from '@test/screens/listAnnouncements';
import { renderWithProviders } from '@test/screens/renderWithProviders';

import { DatePicker } from './DatePicker';

const BOUNDS = { from: '2012-01-10', to: '2023-02-20' };

async function renderPicker(value) {
  const onSelect = jest.fn();
  await renderWithProviders(
    <DatePicker value={value} bounds={BOUNDS} onSelect={onSelect} />,
  );
  return onSelect;
}

it('checks the current value', async () => {
  await renderPicker('2022-05-31');

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
    '31 May 2022',
  );
});

it('reports the selected day as an ISO date', async () => {
  const onSelect = await renderPicker('2022-05-31');

  await selectOption('4 May 2022');

  expect(onSelect).toHaveBeenCalledWith('2022-05-04');
});

it('steps to the next month', async () => {
  const onSelect = await renderPicker('2022-12-31');

  await pressButton('Next month');
  await selectOption('2 January 2023');

  expect(onSelect).toHaveBeenCalledWith('2023-01-02');
});

it('reaches a distant date through its year and month', async () => {
  const onSelect = await renderPicker('2022-05-31');

  await pressButton('May 2022, Select month');
  await pressButton('2022, Select year');
  await selectOption('2012');
  await selectOption('February 2012');
  await selectOption('29 February 2012');

  expect(onSelect.mock.calls).toEqual([['2012-02-29']]);
});

it('announces that the months replace the days', async () => {
  await renderPicker('2022-05-31');

  await pressButton('May 2022, Select month');

  expect(listAnnouncements().at(-1)).toBe('Select month');
});

it('disables the days after the bounds', async () => {
  await renderPicker('2023-02-01');

  expect(screen.getAllByRole('radio', { disabled: false })).toHaveLength(20);
});

it.each([
  [null, 'February 2023'],
  ['2001-07-15', 'January 2012'],
])('starts for the value %s in %s', async (value, expectedMonth) => {
  await renderPicker(value);

  expect(
    screen.getByRole('button', { name: `${expectedMonth}, Select month` }),
  ).toBeOnTheScreen();
});
