import { openApp } from '../support/openApp';
import type { ScreenVisitor } from './screenVisitor';

const HOME_COSTS = { panelCost: '2900', batteryCost: '4500' };

const COSTS_BY_FIXTURE = {
  demo: HOME_COSTS,
  'no-meter': HOME_COSTS,
  restored: HOME_COSTS,
  tiny: { panelCost: '250', batteryCost: '300' },
  huge: { panelCost: '210000', batteryCost: '320000' },
};

async function openSimulator(visitor: ScreenVisitor, fixture: string) {
  await openApp(visitor.page, { fixture });
  await visitor.openMoreRow('simulator.title');
}

function enterCosts(visitor: ScreenVisitor, costs: typeof HOME_COSTS) {
  return visitor.enterTexts({
    'simulator.fields.panels.cost': costs.panelCost,
    'simulator.fields.battery.cost': costs.batteryCost,
  });
}

async function visitResults(visitor: ScreenVisitor) {
  for (const [fixture, costs] of Object.entries(COSTS_BY_FIXTURE)) {
    await openSimulator(visitor, fixture);
    await enterCosts(visitor, costs);
    await visitor.inspectState(`simulator-${fixture}`);
  }
}

async function visitInputs(visitor: ScreenVisitor) {
  await openSimulator(visitor, 'no-battery');
  await visitor.inspectState('simulator-initial', 'simulator.noCost');

  await visitor.enterTexts({
    'simulator.fields.panels.capacity': '0',
    'simulator.fields.battery.capacity': '0',
  });
  await visitor.inspectState('simulator-no-upgrade', 'simulator.chart.empty');

  await visitor.enterTexts({ 'simulator.fields.panels.capacity': '0.5' });
  await enterCosts(visitor, HOME_COSTS);
  await visitor.inspectState(
    'simulator-unused-cost',
    'simulator.fields.battery.unusedCost',
  );

  await visitor.enterTexts({
    'simulator.fields.battery.capacity': '20',
    'simulator.fields.battery.cost': '20000',
  });
  await visitor.inspectState('simulator-best-case-only', 'simulator.noPayback');

  await visitor.enterTexts({
    'simulator.fields.panels.capacity': '3000',
    'simulator.fields.battery.capacity': '5',
    'simulator.fields.battery.cost': '',
  });
  await visitor.inspectState('simulator-invalid', 'common.field.range');
}

async function visitScenarios(visitor: ScreenVisitor) {
  await openSimulator(visitor, 'unlinked');
  await visitor.pressButton('simulator.scenarios.title');
  await visitor.inspectAndPress('simulator-no-scenarios', 'common.close');

  await enterCosts(visitor, HOME_COSTS);
  await visitor.inspectAndPress(
    'simulator-unlinked',
    'simulator.scenarios.save',
  );
  await visitor.enterTexts({
    'simulator.scenarios.name': 'Garage roof and a battery',
  });
  await visitor.inspectAndPress('simulator-save', 'common.save');
  await visitor.pressButton('simulator.scenarios.save');
  await visitor.enterTexts({ 'simulator.scenarios.name': 'Second quote' });
  await visitor.inspectAndPress(
    'simulator-update',
    'simulator.scenarios.saveAsNew',
  );

  await visitor.pressButton('simulator.scenarios.title');
  await visitor.inspectState('simulator-scenarios');
  await visitor.pressControl('button', 'simulator.scenarios.delete');
  await visitor.inspectState(
    'simulator-delete',
    'simulator.scenarios.deleteTitle',
  );
}

export const SIMULATOR_VISITS = {
  'simulator: results': visitResults,
  'simulator: inputs': visitInputs,
  'simulator: scenarios': visitScenarios,
};
