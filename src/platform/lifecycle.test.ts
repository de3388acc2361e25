import type { AppStateStatus } from 'react-native';
import { AppState } from 'react-native';

import { lifecycle } from './lifecycle';

const addEventListener = jest.spyOn(AppState, 'addEventListener');

function collectChanges(states: AppStateStatus[]) {
  const changes: boolean[] = [];
  Object.assign(AppState, { currentState: 'active' });
  lifecycle.subscribeToChanges(isInForeground => changes.push(isInForeground));

  for (const state of states) {
    Object.assign(AppState, { currentState: state });
    addEventListener.mock.lastCall?.[1](state);
  }
  return changes;
}

it('reports leaving and re-entering the foreground', () => {
  expect(collectChanges(['inactive', 'background', 'active'])).toEqual([
    false,
    true,
  ]);
});

it('reports no change for a system prompt on iOS', () => {
  expect(collectChanges(['inactive', 'active'])).toEqual([]);
});
