import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderComponent } from '@test/renderComponent';

import { Notice } from './Notice';

it('announces unchanged text only once', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

  await renderComponent(<Notice title="Offline" body="Saved values." />);
  await screen.rerender(<Notice title="Offline" body="Saved values." />);

  expect(announce.mock.calls).toEqual([['Offline\nSaved values.']]);
});
