import { screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '@test/screens/renderComponent';

import { PillButton } from './PillButton';

it('ignores a press while it is loading', async () => {
  const onPress = jest.fn();
  await renderComponent(<PillButton loading label="Save" onPress={onPress} />);

  await userEvent.press(
    screen.getByRole('button', { name: 'Save', busy: true }),
  );

  expect(onPress).not.toHaveBeenCalled();
});
