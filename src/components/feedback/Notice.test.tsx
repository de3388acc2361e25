import { NavigationContext } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';

import { listAnnouncements } from '@test/screens/listAnnouncements';
import { renderComponent } from '@test/screens/renderComponent';

import { Notice } from './Notice';

beforeEach(() => jest.clearAllMocks());

it('announces unchanged text only once', async () => {
  await renderComponent(<Notice title="Offline" body="Saved values." />);
  await screen.rerender(<Notice title="Offline" body="Saved values." />);

  expect(listAnnouncements()).toEqual(['Offline\nSaved values.']);
});

it('announces nothing from an unfocused screen', async () => {
  await renderComponent(
    <NavigationContext value={{ isFocused: () => false }}>
      <Notice title="Offline" />
    </NavigationContext>,
  );

  expect(listAnnouncements()).toEqual([]);
});
