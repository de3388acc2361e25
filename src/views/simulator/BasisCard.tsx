import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { Figure } from '@/components/figures/Figure';
import type { Baseline } from '@/domain/simulator/baseline';
import { useFormatters } from '@/hooks/useFormatters';
import { countPriceDigits } from '@/translations/numberFormatters';

interface BasisCardProps {
  baseline: Baseline;
  currency: string;
}

export function BasisCard({ baseline, currency }: BasisCardProps) {
  const { t } = useTranslation();
  const {
    formatEnergyParts,
    formatPercentParts,
    formatPrice,
    formatPriceParts,
  } = useFormatters();
  const { meteredDayCount, priceBasis, importPrice, feedInTariff } = baseline;
  const digitCount = countPriceDigits([importPrice, feedInTariff]);
  const meterCaption =
    meteredDayCount === 0
      ? t('simulator.basis.assumed')
      : t('simulator.basis.measured', { count: meteredDayCount });

  return (
    <Card title={t('simulator.basis.title')}>
      <Columns isBottomAligned>
        <Figure
          size={18}
          label={t('simulator.basis.selfConsumption')}
          caption={meterCaption}
          {...formatPercentParts(baseline.selfConsumptionPct)}
        />
        <Figure
          size={18}
          label={t('simulator.basis.export')}
          caption={meterCaption}
          {...formatEnergyParts(baseline.yearlyExportKwh)}
        />
      </Columns>
      <Columns isBottomAligned>
        <Figure
          size={18}
          label={t('simulator.basis.importPrice')}
          {...formatPriceParts(importPrice, currency, digitCount)}
        />
        <Figure
          size={18}
          label={t('simulator.basis.feedInTariff')}
          {...formatPriceParts(feedInTariff, currency, digitCount)}
        />
      </Columns>
      <Figure
        size={18}
        label={t('simulator.basis.yield')}
        {...formatEnergyParts(baseline.yearlyKwhPerKwp)}
      />
      <Divider bold />
      {priceBasis !== 'fixed' && (
        <AppText variant="caption">
          {t(`simulator.basis.${priceBasis}`, {
            price: formatPrice(baseline.selfSupplyPrice, currency),
          })}
        </AppText>
      )}
      <AppText variant="caption">{t('simulator.basis.bestCase')}</AppText>
      <AppText variant="caption">
        {t(`simulator.basis.${baseline.gridDays ? 'history' : 'noHistory'}`)}
      </AppText>
    </Card>
  );
}
