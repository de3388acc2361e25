import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/components/accessibility/useAnnouncement';
import { CenteredMessage } from '@/components/feedback/CenteredMessage';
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
      <CenteredMessage title={title} body={body} />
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
});
