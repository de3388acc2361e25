import { screen } from '@testing-library/react-native';

import { renderComponent } from '@test/screens/renderComponent';

import { Figure } from './Figure';

it('joins its name, value and unit in one accessibility label', async () => {
  await renderComponent(
    <Figure label="Best day" value="55.9" unit="kWh" caption="5 April" />,
  );

  expect(
    screen.getByLabelText('Best day, 55.9 kWh, 5 April'),
  ).toBeOnTheScreen();
});

it('reads a missing value as words', async () => {
  await renderComponent(<Figure label="Self-sufficiency" value="—" />);

  expect(
    screen.getByLabelText('Self-sufficiency, Not available'),
  ).toBeOnTheScreen();
});
