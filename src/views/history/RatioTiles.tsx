import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { Figure } from '@/components/figures/Figure';
import type { PeriodTotals } from '@/domain/energy/periodTotals';
import { useFormatters } from '@/hooks/useFormatters';
import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/tokens';

import { ProportionBar } from './ProportionBar';

const BAR_HEIGHT = 6;

interface RatioTileProps {
  label: string;
  ratioPct: number | null;
  remainderColor: ColorName;
}

function RatioTile({ label, ratioPct, remainderColor }: RatioTileProps) {
  const { formatPercentParts } = useFormatters();
  const parts =
    ratioPct === null
      ? []
      : [
          { value: ratioPct, color: 'selfSupplied' as const },
          { value: 100 - ratioPct, color: remainderColor },
        ];

  return (
    <Card style={styles.tile}>
      <View style={styles.figure}>
        <Figure label={label} {...formatPercentParts(ratioPct)} />
      </View>
      <ProportionBar height={BAR_HEIGHT} parts={parts} />
    </Card>
  );
}

export function RatioTiles({ totals }: { totals: PeriodTotals }) {
  const { t } = useTranslation();

  return (
    <Columns>
      <RatioTile
        label={t('dashboard.ratios.selfConsumption')}
        ratioPct={totals.selfConsumptionPct}
        remainderColor="export"
      />
      <RatioTile
        label={t('dashboard.ratios.selfSufficiency')}
        ratioPct={totals.selfSufficiencyPct}
        remainderColor="import"
      />
    </Columns>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.sm },
  // At 320 points, "Autoconsommation" needs part of the card's padding.
  figure: { marginRight: -SPACING.md },
});
