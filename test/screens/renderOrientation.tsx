import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { markHelpSeen } from '@/slices/orientation';
import { OrientationScreen } from '@/views/orientation/OrientationScreen';
import { buildSite } from '@test/builders';
import { createTestServices } from '@test/fakes/createTestServices';

import { createSimulatedPhone } from '../../dev/motion/simulatedPhone';
import { renderWithProviders } from './renderWithProviders';

const Stack = createNativeStackNavigator();

/**
 * Opens the assistant above an empty SiteSetup screen. By default the simulated
 * phone lies on a panel with a tilt of 28° that faces 163°.
 */
export async function renderOrientation(
  phoneSettings = {},
  {
    site = buildSite(),
    params = { siteId: site.id },
    services = createTestServices(),
    actions = [markHelpSeen()],
  } = {},
) {
  const phone = createSimulatedPhone({
    getCoordinates: () => site,
    clock: services.clock,
    isRealTime: false,
  });
  phone.updateSettings({ hasNoise: false, ...phoneSettings });
  const renderSiteSetup = jest.fn(_props => null);

  const { store } = await renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="SiteSetup">{renderSiteSetup}</Stack.Screen>
      <Stack.Screen name="Orientation" component={OrientationScreen} />
    </Stack.Navigator>,
    {
      sites: [site],
      services,
      actions,
      serviceOverrides: { motionSensors: phone },
    },
  );
  const getSiteSetupProps = () => renderSiteSetup.mock.lastCall[0];

  /** Applies `changes` to the phone and emits the samples of that duration. */
  async function advanceSeconds(durationSeconds, changes = {}) {
    phone.updateSettings(changes);
    await act(() => phone.advanceSeconds(durationSeconds));
  }

  /** Also emits 3 s of samples, in which the session executes the command. */
  async function pressButton(name) {
    await fireEvent.press(screen.getByRole('button', { name }));
    await advanceSeconds(3);
  }

  await act(() =>
    getSiteSetupProps().navigation.navigate('Orientation', params),
  );
  await advanceSeconds(2);
  return {
    store,
    services,
    phone,
    advanceSeconds,
    pressButton,
    getSiteSetupProps,
  };
}
