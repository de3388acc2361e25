import type { FixtureName } from '../../dev/fixtures/fixtures';
import { openApp } from '../support/openApp';
import type { Visit } from './screenVisitor';

const FIXTURE_NAMES: FixtureName[] = [
  'demo',
  'no-meter',
  'unlinked',
  'connecting',
  'backfilling',
  'first-day',
  'tiny',
  'huge',
];

/** They differ from `demo` only in Insights. */
const PAYBACK_FIXTURE_NAMES: FixtureName[] = ['paid-off', 'zero-cost'];

const TABS = ['dashboard', 'history', 'calendar', 'insights'] as const;

function createTabsVisit(
  fixture: FixtureName,
  tabs: readonly (typeof TABS)[number][],
): Visit {
  return async visitor => {
    await openApp(visitor.page, { fixture });
    for (const tab of tabs) {
      await visitor.pressControl('tab', `navigation.${tab}`);
      await visitor.page
        .getByRole('tab', {
          name: visitor.t(`navigation.${tab}`),
          selected: true,
        })
        .waitFor();
      await visitor.inspectState(`${tab}-${fixture}`);
    }
  };
}

export const TAB_VISITS: Record<string, Visit> = Object.fromEntries([
  ...FIXTURE_NAMES.map(name => [`tabs: ${name}`, createTabsVisit(name, TABS)]),
  ...PAYBACK_FIXTURE_NAMES.map(name => [
    `tabs: ${name}`,
    createTabsVisit(name, ['insights']),
  ]),
]);
