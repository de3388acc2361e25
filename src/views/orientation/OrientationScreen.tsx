import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { PanelReading } from '@/domain/orientation/session/observation';
import { useAppSelector } from '@/hooks/useStore';
import { selectSite } from '@/slices/sites';
import type { StackProps } from '@/views/navigation/routes';
import { STACK_SCREEN_OPTIONS } from '@/views/navigation/stackScreenOptions';

import { AssistantScreen } from './assistant/AssistantScreen';
import { CalibrationScreen } from './calibration/CalibrationScreen';
import { CompassCalibrationScreen } from './calibration/CompassCalibrationScreen';
import { LevelCalibrationScreen } from './calibration/LevelCalibrationScreen';
import { SunCalibrationScreen } from './calibration/SunCalibrationScreen';
import type { OrientationRoutes } from './routes';
import { SensorFallbackScreen } from './SensorFallbackScreen';
import { SessionProvider } from './SessionProvider';
import { useSensorAvailability } from './useSensorAvailability';

const Stack = createNativeStackNavigator<OrientationRoutes>();

/** The stack is nested so that its screens share one session and its north reference. */
export function OrientationScreen({
  navigation,
  route: { params },
}: StackProps<'Orientation'>) {
  const availability = useSensorAvailability();
  const site = useAppSelector(state =>
    'siteId' in params ? selectSite(state, params.siteId) : null,
  );
  const coordinates = 'coordinates' in params ? params.coordinates : site;

  function finishMeasurement(measured: PanelReading) {
    // A second tap during the transition must not pop another screen.
    if (!navigation.isFocused()) return;
    if (site) navigation.goBack();
    else navigation.popTo('SiteSetup', { measured }, { merge: true });
  }

  function openSiteForm() {
    if (!navigation.isFocused()) return;
    if (site) navigation.replace('SiteSetup', { siteId: site.id });
    else navigation.goBack();
  }

  if (coordinates === null) return null;
  if (!availability?.hasAccelerometer)
    return (
      <SensorFallbackScreen
        isWaiting={availability === null}
        onOpenSiteForm={openSiteForm}
      />
    );

  return (
    <SessionProvider coordinates={coordinates} availability={availability}>
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        <Stack.Screen name="Assistant">
          {() => (
            <AssistantScreen
              site={site}
              onFinish={finishMeasurement}
              onOpenSiteForm={openSiteForm}
            />
          )}
        </Stack.Screen>
        <Stack.Screen name="Calibration" component={CalibrationScreen} />
        <Stack.Screen
          name="CompassCalibration"
          component={CompassCalibrationScreen}
        />
        <Stack.Screen
          name="LevelCalibration"
          component={LevelCalibrationScreen}
        />
        <Stack.Screen name="SunCalibration" component={SunCalibrationScreen} />
      </Stack.Navigator>
    </SessionProvider>
  );
}
