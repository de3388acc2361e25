import { screen } from '@testing-library/react-native';

import { renderComponent } from '@test/screens/renderComponent';

import { ChartTooltip } from './ChartTooltip';

async function renderTooltipRow(plotWindowY) {
  await renderComponent(
    <ChartTooltip
      title="12 May"
      rows={[{ label: 'Produced', value: '13.8 kWh' }]}
      cursorFraction={0.4}
      plotWindowY={plotWindowY}
    />,
  );
  return screen.getByTestId('chart-tooltip').parent;
}

it('is positioned above the plot', async () => {
  expect(await renderTooltipRow(300)).toHaveStyle({ bottom: '100%' });
});

it('covers a plot that is scrolled up to the header', async () => {
  expect(await renderTooltipRow(140)).toHaveStyle({ top: -8 });
});
