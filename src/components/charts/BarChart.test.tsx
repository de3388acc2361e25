import { screen, userEvent } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { renderComponent } from '@test/screens/renderComponent';

import { BarChart } from './BarChart';

const SEGMENTS = [{ value: 20, color: 'production' }];

function renderChart(bars) {
  return renderComponent(
    <GestureHandlerRootView>
      <BarChart
        summary="40 kWh in April"
        bars={bars}
        xLabels={[]}
        describeBar={index => ({
          title: `${index + 1} April`,
          rows: [{ label: 'Produced', value: '20 kWh', color: 'production' }],
        })}
      />
    </GestureHandlerRootView>,
  );
}

it('exposes its summary to screen readers', async () => {
  await renderChart([{ segments: SEGMENTS }]);

  expect(
    screen.getByRole('img', { name: '40 kWh in April' }),
  ).toBeOnTheScreen();
});

it('calls onPress of the bar whose button is pressed', async () => {
  const onPress = jest.fn();
  await renderChart([{ segments: SEGMENTS }, { segments: SEGMENTS, onPress }]);

  await userEvent.press(
    screen.getByRole('button', { name: '2 April, Produced, 20 kWh' }),
  );

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('does not call onPress after a long press', async () => {
  const onPress = jest.fn();
  await renderChart([{ segments: SEGMENTS, onPress }]);

  await userEvent.longPress(screen.getByRole('button'), { duration: 300 });

  expect(onPress).not.toHaveBeenCalled();
});

it('has no button for a bar without onPress', async () => {
  await renderChart([
    { segments: SEGMENTS, onPress: jest.fn() },
    { segments: [] },
  ]);

  expect(screen.getAllByRole('button')).toHaveLength(1);
});

it('labels a missing bar as having no data', async () => {
  await renderChart([{ segments: [], isMissing: true, onPress: jest.fn() }]);

  expect(
    screen.getByRole('button', { name: /^1 April, No data/ }),
  ).toBeOnTheScreen();
});
