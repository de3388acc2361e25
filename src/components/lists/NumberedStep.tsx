import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RADII, SPACING } from '@/theme/tokens';
import { useBackgroundStyle } from '@/theme/useBackgroundStyle';

interface NumberedStepProps {
  stepNumber: number;
  children: ReactNode;
}

export function NumberedStep({ stepNumber, children }: NumberedStepProps) {
  const numberBackground = useBackgroundStyle('secondaryContainer');

  return (
    <View accessible style={styles.step}>
      <View style={[styles.number, numberBackground]}>
        <AppText variant="captionStrong" color="onSecondaryContainer">
          {stepNumber}
        </AppText>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SPACING.xl,
    minHeight: SPACING.xl,
    borderRadius: RADII.pill,
  },
  content: { flex: 1 },
});
