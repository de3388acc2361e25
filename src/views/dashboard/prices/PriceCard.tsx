import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { SegmentedControl } from '@/components/buttons/SegmentedControl';
import { Card } from '@/components/Card';
import { Quantity } from '@/components/figures/Quantity';
import { addDays } from '@/domain/time/isoDate';
import { useFormatters } from '@/hooks/useFormatters';
import { countPriceDigits } from '@/translations/numberFormatters';
import type { DashboardProps } from '@/views/dashboard/useDashboard';

import { PriceChart } from './PriceChart';
import { createPriceColumns, findPrice } from './priceColumns';

const DAYS = ['today', 'tomorrow'] as const;

/** Renders nothing for a fixed price, and while no market price is stored. */
export function PriceCard({ dashboard }: DashboardProps) {
  const { site, date, prices, nowMs } = dashboard;
  const { t } = useTranslation();
  const { formatPriceParts } = useFormatters();
  const [day, setDay] = useState<(typeof DAYS)[number]>('today');
  const allPrices = [...prices.today, ...prices.tomorrow];
  if (allPrices.every(({ source }) => source === 'fallback')) return null;

  const digitCount = countPriceDigits(
    allPrices.map(price => price.pricePerKwh),
  );
  const currentPrice = findPrice(prices.today, nowMs);
  const dayPrices = createPriceColumns(prices[day]);
  return (
    <Card
      title={t('dashboard.prices.title')}
      accessory={
        currentPrice?.source === 'entsoe' && (
          <Quantity
            {...formatPriceParts(
              currentPrice.pricePerKwh,
              site.currency,
              digitCount,
            )}
            unit={t('dashboard.prices.unitNow')}
            size={18}
          />
        )
      }
    >
      <SegmentedControl
        label={t('dashboard.prices.title')}
        options={DAYS.map(value => ({
          value,
          label: t(`dashboard.prices.${value}`),
        }))}
        value={day}
        onChange={setDay}
      />
      {dayPrices ? (
        <PriceChart
          prices={dayPrices}
          digitCount={digitCount}
          site={site}
          date={day === 'today' ? date : addDays(date, 1)}
          nowMs={nowMs}
        />
      ) : (
        <Card color="background">
          <AppText color="onSurfaceVariant" align="center">
            {t('dashboard.prices.unpublished')}
          </AppText>
        </Card>
      )}
      <AppText variant="caption">{t('dashboard.prices.source')}</AppText>
    </Card>
  );
}
