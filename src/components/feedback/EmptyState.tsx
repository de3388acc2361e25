import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IllustrationName } from '@/components/artwork/Illustration';
import { Illustration } from '@/components/artwork/Illustration';
import type { ButtonAction } from '@/components/buttons/PillButton';
import { PillButton } from '@/components/buttons/PillButton';
import { SPACING } from '@/theme/tokens';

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
      <View style={styles.text}>
        {title !== undefined && (
          <AppText role="heading" variant="title" align="center">
            {title}
          </AppText>
        )}
        <AppText color="onSurfaceVariant" align="center">
          {message}
        </AppText>
      </View>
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
  text: { gap: SPACING.sm, width: '100%', maxWidth: 340 },
});
