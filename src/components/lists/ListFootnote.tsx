import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/theme/tokens';

/** A note below list groups, aligned with their titles. */
export function ListFootnote({ children }: { children: string }) {
  return (
    <AppText variant="caption" style={styles.footnote}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footnote: { marginHorizontal: SPACING.sm },
});
