import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { PillButton } from '@/components/buttons/PillButton';
import { SiteSetupScreen } from '@/views/siteSetup/SiteSetupScreen';

import { pressButton } from './formActions';
import { renderWithProviders } from './renderWithProviders';

const Stack = createNativeStackNavigator();

function OrientationStub({ navigation }) {
  const measured = { tiltDeg: 28, azimuthDeg: 205 };
  return (
    <PillButton
      label="Use values"
      onPress={() =>
        navigation.popTo('SiteSetup', { measured }, { merge: true })
      }
    />
  );
}

function InverterLinkStub({ navigation }) {
  return (
    <PillButton label="Connect later" onPress={() => navigation.goBack()} />
  );
}

/** Opens the form for a new site, or for `site`. */
export async function openSiteSetup(site?) {
  const app = await renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home">
        {({ navigation }) => (
          <PillButton
            label="Open form"
            onPress={() =>
              navigation.navigate('SiteSetup', { siteId: site?.id })
            }
          />
        )}
      </Stack.Screen>
      <Stack.Screen name="SiteSetup" component={SiteSetupScreen} />
      <Stack.Screen name="Orientation" component={OrientationStub} />
      <Stack.Screen name="InverterLink" component={InverterLinkStub} />
    </Stack.Navigator>,
    { sites: site ? [site] : [] },
  );
  await pressButton('Open form');
  return app;
}
