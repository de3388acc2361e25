import { StyleSheet, View } from 'react-native';

import type { IllustrationName } from '@/components/artwork/Illustration';
import { Illustration } from '@/components/artwork/Illustration';
import type { ButtonAction } from '@/components/buttons/PillButton';
import { PillButton } from '@/components/buttons/PillButton';
import { SPACING } from '@/theme/tokens';

import { CenteredMessage } from './CenteredMessage';

interface EmptyStateProps {
  illustration: IllustrationName;
  title?: string;
  /** One sentence that says what to do next. */
  message: string;
  action?: ButtonAction;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <CenteredMessage title={title} body={message} />
      {action && <PillButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
});
