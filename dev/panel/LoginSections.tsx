import { startCase } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from 'react-native-paper';

import { SPACING } from '@/theme/tokens';

import { TEST_LOGINS, TEST_PRICE_TOKEN } from '../testLogins';
import { PanelSection } from './PanelSection';

const LOGINS: Record<string, Record<string, string>> = {
  'Solis test login': TEST_LOGINS.solis,
  'Sungrow test login': TEST_LOGINS.sungrow,
  'ENTSO-E test login': { token: TEST_PRICE_TOKEN },
};

/** Without `onCopy`, a long press on a value opens the system's copy menu. */
export function LoginSections({ onCopy }: { onCopy?: (text: string) => void }) {
  return Object.entries(LOGINS).map(([title, fields]) => (
    <PanelSection key={title} title={title}>
      {Object.entries(fields).map(([name, value]) => (
        <View key={name} style={styles.row}>
          <Text variant="bodySmall" style={styles.name}>
            {startCase(name)}
          </Text>
          <Text selectable variant="bodyMedium" style={styles.value}>
            {value}
          </Text>
          {onCopy && (
            <IconButton
              icon="content-copy"
              size={16}
              accessibilityLabel={`Copy ${value}`}
              style={styles.button}
              onPress={() => onCopy(value)}
            />
          )}
        </View>
      ))}
    </PanelSection>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { width: 80 },
  value: { flex: 1 },
  button: { marginVertical: -SPACING.xs, marginHorizontal: 0 },
});
