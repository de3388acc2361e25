import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '@test/renderWithProviders';

import { DatePickerDialog } from './DatePickerDialog';

it('reports the confirmed day as an ISO date', async () => {
  const onSelect = jest.fn();
  await renderWithProviders(
    <DatePickerDialog
      visible
      title="Install date"
      value="2022-06-01"
      onSelect={onSelect}
      onDismiss={jest.fn()}
    />,
  );

  await fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onSelect).toHaveBeenCalledWith('2022-06-01');
});
