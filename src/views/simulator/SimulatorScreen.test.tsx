import { fireEvent, screen } from '@testing-library/react-native';

import { upsertScenario } from '@/slices/scenarios';
import { buildScenario, buildSite } from '@test/builders';
import { findFigure } from '@test/screens/findFigure';
import { dragSlider, fillFields, pressButton } from '@test/screens/formActions';
import { renderWithProviders } from '@test/screens/renderWithProviders';
import { buildRecentDays } from '@test/timeSeries';

import { SimulatorScreen } from './SimulatorScreen';

function renderSimulator(options = {}) {
  return renderWithProviders(<SimulatorScreen />, {
    sites: [buildSite()],
    ...options,
  });
}

describe('results', () => {
  it('labels the result of a site without history as estimated', async () => {
    await renderSimulator();

    expect(
      await screen.findByText('Estimated with 30% self-consumption'),
    ).toBeOnTheScreen();
  });

  it('shows the history estimate before the best case', async () => {
    await renderSimulator({ dailyTotals: buildRecentDays(365) });

    await fillFields({
      'Added panels': '0',
      'Battery cost': '2,000',
      'Price change per year': '0',
    });

    const [first, second] = screen.getAllByRole('group', { name: /^Payback/ });
    expect(first).toHaveAccessibleName('Payback, your history, Year 9');
    expect(second).toHaveAccessibleName('Payback, best case, Year 4');
  });

  it('shows one payback figure until a cost is entered', async () => {
    await renderSimulator({ dailyTotals: buildRecentDays(365) });

    expect(
      screen.getByRole('group', { name: /^Payback/ }),
    ).toHaveAccessibleName('Payback, your history, Enter a cost');
  });

  it("gives the placeholder the chart's height", async () => {
    await renderSimulator();
    await fireEvent(screen.getByTestId('cash-flow-chart'), 'layout', {
      nativeEvent: { layout: { height: 198 } },
    });

    await fillFields({ 'Added panels': '0', 'Added battery': '0' });

    expect(screen.getByText(/^No savings yet/).parent).toHaveStyle({
      minHeight: 198,
    });
  });

  it('shows "No payback" beyond 30 years', async () => {
    await renderSimulator();

    await fillFields({ 'Battery cost': '900000' });

    expect(
      await findFigure('Payback, best case, No payback'),
    ).toBeOnTheScreen();
  });
});

describe('inputs', () => {
  it("writes a slider's value to its field", async () => {
    await renderSimulator();

    await dragSlider(4.30000019, 'Panels');

    expect(screen.getByLabelText('Added panels')).toHaveDisplayValue('4.3');
  });

  it('offers to clear a cost whose capacity is 0', async () => {
    await renderSimulator();
    await fillFields({ 'Battery cost': '4500', 'Added battery': '0' });

    await pressButton('Clear battery cost');

    expect(screen.getByLabelText('Battery cost')).toHaveDisplayValue('');
  });

  it('refuses to save a capacity outside its range', async () => {
    await renderSimulator();
    await fillFields({ 'Added panels': '3000' });

    await pressButton('Save scenario');

    expect(await screen.findByText('Enter 0 to 1,000 kWp.')).toBeOnTheScreen();
    expect(screen.queryByTestId('dialog')).toBeNull();
  });
});

describe('scenarios', () => {
  const actions = [upsertScenario(buildScenario())];

  async function openScenario() {
    await pressButton('Saved scenarios');
    await pressButton(/^Garage and battery/);
  }

  it('saves a named scenario with its best-case payback', async () => {
    const { store } = await renderSimulator({
      dailyTotals: buildRecentDays(365),
    });
    await fillFields({ 'Added panels': '0', 'Battery cost': '2000' });

    await pressButton('Save scenario');
    await fillFields({ Name: ' Cellar battery ' });
    await pressButton('Save');

    await screen.findByText('Scenario saved.');
    expect(store.getState().scenarios).toMatchObject([
      {
        name: 'Cellar battery',
        batteryKwh: 10,
        batteryCost: 2000,
        paybackYears: 4,
      },
    ]);
  });

  it('lists the total cost of a scenario', async () => {
    const scenario = buildScenario({ panelCost: 2900, batteryCost: 4500 });
    await renderSimulator({ actions: [upsertScenario(scenario)] });

    await pressButton('Saved scenarios');

    expect(screen.getByRole('button', { name: /€7,400/ })).toBeOnTheScreen();
  });

  it('reopens a scenario', async () => {
    await renderSimulator({ actions });

    await openScenario();

    expect(screen.getByLabelText('Battery cost')).toHaveDisplayValue('5,000');
  });

  it('asks before a scenario replaces unsaved input', async () => {
    await renderSimulator({ actions });
    await fillFields({ 'Battery cost': '1234' });

    await openScenario();
    await pressButton('Keep editing');
    await pressButton('Close');

    expect(screen.getByLabelText('Battery cost')).toHaveDisplayValue('1234');
  });

  it.each([
    ['Update', [{ id: 'scenario-1', batteryKwh: 5 }]],
    ['Save as a new scenario', [{ batteryKwh: 10 }, { batteryKwh: 5 }]],
  ])(
    'stores an edited scenario with "%s"',
    async (buttonName, expectedScenarios) => {
      const { store } = await renderSimulator({ actions });
      await openScenario();
      await fillFields({ 'Added battery': '5' });

      await pressButton('Save scenario');
      await pressButton(buttonName);

      await screen.findByText('Scenario saved.');
      expect(store.getState().scenarios).toMatchObject(expectedScenarios);
    },
  );

  it('deletes a scenario after confirmation', async () => {
    const { store } = await renderSimulator({ actions });

    await pressButton('Saved scenarios');
    await pressButton('Delete Garage and battery');
    await pressButton('Delete');

    expect(store.getState().scenarios).toEqual([]);
  });
});
