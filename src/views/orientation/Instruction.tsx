import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/components/accessibility/useAnnouncement';
import { AppText } from '@/components/AppText';
import { SPACING } from '@/theme/tokens';

interface InstructionProps {
  illustration: ReactNode;
  title: string;
  body: string;
  children?: ReactNode;
}

/** One illustrated step, centred in the available space and announced. */
export function Instruction({
  illustration,
  title,
  body,
  children,
}: InstructionProps) {
  useAnnouncement(useIsFocused() ? `${title}\n${body}` : null);

  return (
    <View style={styles.container}>
      {illustration}
      <View style={styles.text}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
          {body}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
  },
  text: { gap: SPACING.sm, width: '100%', maxWidth: 340 },
});
