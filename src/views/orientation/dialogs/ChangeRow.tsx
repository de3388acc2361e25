import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FigureGroup } from '@/components/figures/FigureGroup';
import { Quantity } from '@/components/figures/Quantity';
import { Icon } from '@/components/Icon';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { RADII, SPACING } from '@/theme/tokens';
import { useBackgroundStyle } from '@/theme/useBackgroundStyle';

interface ChangeRowProps {
  label: string;
  from: string;
  to: string;
  caption?: string;
}

export function ChangeRow({ label, from, to, caption }: ChangeRowProps) {
  const { t } = useTranslation();
  const background = useBackgroundStyle('background');
  const valueSize = useHasLargeText() ? 18 : 22;

  return (
    <FigureGroup
      labelParts={[t('orientation.save.change', { label, from, to }), caption]}
      style={[styles.row, background]}
    >
      <AppText variant="caption">{label}</AppText>
      <View style={styles.values}>
        <AppText color="onSurfaceVariant">{from}</AppText>
        <View style={styles.newValue}>
          <Icon name="arrow-right" size={18} color="onSurfaceVariant" />
          <Quantity value={to} size={valueSize} style={styles.quantity} />
        </View>
      </View>
      {caption !== undefined && (
        <AppText variant="captionStrong">{caption}</AppText>
      )}
    </FigureGroup>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xxs, padding: SPACING.md, borderRadius: RADII.field },
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  newValue: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
  },
  quantity: { flexShrink: 1 },
});
