import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/theme/tokens';

interface CenteredMessageProps {
  title?: string;
  body: string;
}

/** The text below an illustration. */
export function CenteredMessage({ title, body }: CenteredMessageProps) {
  return (
    <View style={styles.message}>
      {title !== undefined && (
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
      )}
      <AppText color="onSurfaceVariant" align="center">
        {body}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: SPACING.sm, width: '100%', maxWidth: 340 },
});
