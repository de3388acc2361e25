import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { LegendItem } from '@/components/figures/LegendItem';
import type { DatabaseReader } from '@/database/createDatabase';
import { readDayPrices } from '@/database/dayPrices';
import type { Site } from '@/domain/entities/site';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useToday } from '@/hooks/useToday';
import { RADII, SPACING } from '@/theme/tokens';
import { countPriceDigits } from '@/translations/numberFormatters';

/** Renders nothing without published prices. */
export function TodayPriceRange({ site }: { site: Site }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const hasLargeText = useHasLargeText();
  const today = useToday(site.timeZone);
  const dayPrices = useDatabaseQuery(
    useCallback(
      (reader: DatabaseReader) => readDayPrices(reader, site, today),
      [site, today],
    ),
  );
  const pricesPerKwh = dayPrices
    .filter(({ source }) => source !== 'fallback')
    .map(({ pricePerKwh }) => pricePerKwh);
  if (pricesPerKwh.length === 0) return null;

  const lowest = Math.min(...pricesPerKwh);
  const highest = Math.max(...pricesPerKwh);
  const digitCount = countPriceDigits([lowest, highest]);
  return (
    <Card color="background" style={styles.card}>
      <LegendItem
        label={t('alerts.priceSpike.lowest')}
        value={formatPrice(lowest, site.currency, digitCount)}
        isStacked={hasLargeText}
      />
      <LegendItem
        label={t('alerts.priceSpike.highest')}
        value={formatPrice(highest, site.currency, digitCount)}
        isStacked={hasLargeText}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.md, borderRadius: RADII.field },
});
