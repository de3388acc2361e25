import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import { SPACING } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';

export function ScaleLegend({ maxLabel }: { maxLabel: string }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { calendarScale } = useAppTheme();

  return (
    <View
      accessible
      role="img"
      aria-label={t('calendar.legend', { energy: maxLabel })}
      style={styles.legend}
    >
      <AppText variant="caption">{formatNumber(0)}</AppText>
      <View style={styles.swatches}>
        {calendarScale.map(({ fill }) => {
          const fillStyle = { backgroundColor: fill };
          return <View key={fill} style={[styles.swatch, fillStyle]} />;
        })}
      </View>
      <AppText variant="caption">{maxLabel}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingBottom: SPACING.xxs,
  },
  swatches: { flexDirection: 'row', gap: SPACING.xxs },
  swatch: { width: 14, height: 10, borderRadius: 3 },
});
