import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { Figure } from '@/components/figures/Figure';
import type { DatabaseReader } from '@/database/createDatabase';
import { readDayPrices } from '@/database/dayPrices';
import type { Site } from '@/domain/entities/site';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

/** Renders nothing without published prices. */
export function TodayPriceRange({ site }: { site: Site }) {
  const { t } = useTranslation();
  const { formatPriceParts } = useFormatters();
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

  return (
    <Card color="background">
      <Columns minColumnWidth="auto">
        <Figure
          label={t('alerts.priceSpike.lowest')}
          size={18}
          {...formatPriceParts(Math.min(...pricesPerKwh), site.currency)}
        />
        <Figure
          label={t('alerts.priceSpike.highest')}
          size={18}
          {...formatPriceParts(Math.max(...pricesPerKwh), site.currency)}
        />
      </Columns>
    </Card>
  );
}
