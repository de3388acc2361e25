import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Switch, Text, useTheme } from 'react-native-paper';

import type { MotionScriptName } from './motionScripts';
import type { PhoneSettings } from './phoneSettings';
import type { SimulatedPhone } from './simulatedPhone';

const SLIDERS = [
  { key: 'tiltDeg', label: 'Panel tilt', maxDeg: 90 },
  { key: 'azimuthDeg', label: 'Panel azimuth', maxDeg: 359 },
  { key: 'spinDeg', label: 'Phone rotation on the panel', maxDeg: 359 },
] as const;

const SWITCHES = [
  { key: 'hasNoise', label: 'Sensor noise' },
  { key: 'isFieldDisturbed', label: 'Disturb the magnetic field' },
  { key: 'isIndoors', label: 'Indoor field' },
  { key: 'hasStaleOsCalibration', label: 'Stale OS compass calibration' },
  { key: 'hasCameraBump', label: 'Camera bump' },
  { key: 'isFaceDown', label: 'Face down' },
  { key: 'hasAccelerometer', label: 'Accelerometer' },
  { key: 'hasGyroscope', label: 'Gyroscope' },
  { key: 'hasMagnetometer', label: 'Magnetometer' },
] as const;

const SCRIPTS: { name: MotionScriptName; label: string }[] = [
  { name: 'figureEight', label: 'Figure eight' },
  { name: 'planarSweep', label: 'Planar sweep' },
  { name: 'halfTurn', label: '180° turn' },
  { name: 'lift', label: 'Lift' },
  { name: 'wobble', label: 'Wobble' },
];

export function SimulatedPhoneControls({ phone }: { phone: SimulatedPhone }) {
  const { colors } = useTheme();
  const [settings, setSettings] = useState(() => phone.getSettings());

  function updateSettings(changes: Partial<PhoneSettings>) {
    phone.updateSettings(changes);
    setSettings(phone.getSettings());
  }

  return (
    <View>
      {SLIDERS.map(({ key, label, maxDeg }) => (
        <View key={key}>
          <Text>{`${label}: ${settings[key]}°`}</Text>
          <Slider
            aria-label={label}
            maximumValue={maxDeg}
            step={1}
            value={settings[key]}
            onValueChange={value => updateSettings({ [key]: value })}
            minimumTrackTintColor={colors.primary}
            thumbTintColor={colors.primary}
            style={styles.slider}
          />
        </View>
      ))}
      <View style={styles.scripts}>
        {SCRIPTS.map(({ name, label }) => (
          <Button
            key={name}
            mode="outlined"
            onPress={() => phone.startScript(name)}
          >
            {label}
          </Button>
        ))}
      </View>
      {SWITCHES.map(({ key, label }) => (
        <View key={key} style={styles.switchRow}>
          <Text>{label}</Text>
          <Switch
            aria-label={label}
            value={settings[key]}
            onValueChange={value => updateSettings({ [key]: value })}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: 40 },
  scripts: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginBottom: 8 },
  switchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 40,
  },
});
