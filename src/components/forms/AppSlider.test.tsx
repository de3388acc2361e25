import { screen } from '@testing-library/react-native';

import { swipeAdjustable } from '@test/screens/formActions';
import { renderComponent } from '@test/screens/renderComponent';

import { AppSlider } from './AppSlider';

async function renderSlider(value) {
  const onChange = jest.fn();
  await renderComponent(
    <AppSlider
      label="Panels"
      value={value}
      quantity={{ value: String(value), unit: 'kWp' }}
      range={{ min: 0, max: 10 }}
      step={0.1}
      onChange={onChange}
    />,
  );
  return onChange;
}

it('speaks the value with its unit', async () => {
  await renderSlider(0.2);

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: '0.2\u00a0kWp',
  });
});

it.each([
  ['increment', 0.3],
  ['decrement', 0.1],
])('moves one step on a screen-reader %s', async (action, expected) => {
  const onChange = await renderSlider(0.2);

  await swipeAdjustable('Panels', action);

  expect(onChange.mock.calls).toEqual([[expected]]);
});

it('ignores an increment at the maximum', async () => {
  const onChange = await renderSlider(10);

  await swipeAdjustable('Panels', 'increment');

  expect(onChange).not.toHaveBeenCalled();
});
