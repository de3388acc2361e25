import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@test/screens/renderComponent';

import { ListRow, SwitchRow } from './ListRow';

it('exposes the current value of a row to screen readers', async () => {
  await renderComponent(
    <ListRow title="Theme" value="Dark" onPress={jest.fn()} />,
  );

  expect(screen.getByRole('button', { name: 'Theme, Dark' })).toBeOnTheScreen();
});

it('names a switch after its row', async () => {
  await renderComponent(
    <SwitchRow checked title="Daily summary" onChange={jest.fn()} />,
  );

  expect(screen.getByRole('switch', { name: 'Daily summary' })).toBeChecked();
});

it('toggles a switch when its text is pressed', async () => {
  const onChange = jest.fn();
  await renderComponent(
    <SwitchRow checked title="Daily summary" onChange={onChange} />,
  );

  await fireEvent.press(screen.getByText('Daily summary'));

  expect(onChange.mock.calls).toEqual([[false]]);
});
