import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@test/renderComponent';

import { TimePickerDialog } from './TimePickerDialog';

jest.useFakeTimers();

it('reports the confirmed time as HH:mm', async () => {
  const onSelect = jest.fn();
  await renderComponent(
    <TimePickerDialog
      visible
      title="Summary time"
      value="07:05"
      onSelect={onSelect}
      onDismiss={jest.fn()}
    />,
  );

  await fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onSelect).toHaveBeenCalledWith('07:05');
});
