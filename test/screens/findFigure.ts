import { screen } from '@testing-library/react-native';

/** Finds a figure by the phrase that a screen reader speaks for it. */
export function findFigure(name: string | RegExp) {
  return screen.findByRole('group', { name });
}
