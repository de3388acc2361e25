import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@test/screens/renderComponent';

import { SearchDialog } from './SearchDialog';

const OPTIONS = [
  { value: 'Europe/Berlin', label: 'Berlin' },
  { value: 'Europe/Lisbon', label: 'Lisbon' },
  { value: 'Europe/Zurich', label: 'Zürich' },
];

jest.useFakeTimers();

async function renderDialog() {
  const onSelect = jest.fn();
  await renderComponent(
    <SearchDialog
      visible
      title="Time zone"
      options={OPTIONS}
      value="Europe/Lisbon"
      onSelect={onSelect}
      onDismiss={jest.fn()}
    />,
  );
  return { onSelect };
}

it('lists the current value first', async () => {
  await renderDialog();

  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Lisbon');
});

it('selects an option found without its diacritics', async () => {
  const { onSelect } = await renderDialog();

  await fireEvent.changeText(screen.getByLabelText('Search'), ' zurich');
  await fireEvent.press(screen.getByRole('radio'));

  expect(onSelect).toHaveBeenCalledWith('Europe/Zurich');
});

it('says when nothing matches', async () => {
  await renderDialog();

  await fireEvent.changeText(screen.getByLabelText('Search'), 'xyz');

  expect(screen.getByText(/Nothing matches/)).toBeOnTheScreen();
});
