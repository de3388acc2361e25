import type { ReactNode } from 'react';
import { Children, Fragment, isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { RADII, SPACING } from '@/theme/tokens';
import { useBackgroundStyle } from '@/theme/useBackgroundStyle';

import { ICON_TILE_SIZE } from './ListRow';

interface ListGroupProps {
  title?: string;
  /** Aligns the dividers with the text of rows that have an icon. */
  hasIcons?: boolean;
  children: ReactNode;
}

export function ListGroup({
  title,
  hasIcons = true,
  children,
}: ListGroupProps) {
  const background = useBackgroundStyle('surface');
  const hasLargeText = useHasLargeText();
  const hasIconInset = hasIcons && !hasLargeText;
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText role="heading" variant="caption" style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={[styles.card, background]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && (
              <Divider
                bold
                style={[styles.divider, hasIconInset && styles.iconInset]}
              />
            )}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  title: { marginTop: SPACING.xs, marginHorizontal: SPACING.sm },
  card: { borderRadius: RADII.card, paddingVertical: SPACING.xxs },
  divider: { marginLeft: SPACING.lg, marginRight: SPACING.lg },
  iconInset: { marginLeft: SPACING.lg + ICON_TILE_SIZE + SPACING.md },
});
