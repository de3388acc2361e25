import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { Figure } from '@/components/figures/Figure';
import { getSavingsColor } from '@/components/figures/getSavingsColor';
import { LegendItem } from '@/components/figures/LegendItem';
import type {
  Simulation,
  UpgradeEstimate,
} from '@/domain/simulator/simulateUpgrade';
import { useFormatters } from '@/hooks/useFormatters';
import { SPACING } from '@/theme/tokens';

import { CashFlowChart } from './CashFlowChart';
import { roundYearlySavings } from './roundYearlySavings';
import { usePaybackFormatter } from './usePaybackFormatter';

/** Fits a four-digit amount and its unit on one line. */
const MIN_BREAKDOWN_WIDTH = 144;

interface EstimateProps {
  method: keyof Simulation;
  estimate: UpgradeEstimate;
}

function PaybackFigure({ method, estimate: { paybackYears } }: EstimateProps) {
  const { t } = useTranslation();
  const formatPayback = usePaybackFormatter();

  return (
    <View style={styles.payback}>
      <Figure
        label={t(`simulator.payback.${method}`)}
        value={formatPayback(paybackYears)}
        size={paybackYears ? 28 : 22}
        color={paybackYears === 0 ? 'onSurfaceVariant' : 'onSurface'}
      />
    </View>
  );
}

function SavingsBreakdown({
  method,
  estimate,
  currency,
}: EstimateProps & { currency: string }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const yearlySavings = roundYearlySavings(estimate);

  return (
    <View style={styles.breakdown}>
      <Figure
        label={t(`simulator.savings.${method}`)}
        value={formatMoney(yearlySavings, currency, 0)}
        unit={t('simulator.perYear')}
        color={getSavingsColor(yearlySavings)}
      />
      <LegendItem
        color="production"
        label={t('simulator.panels')}
        value={formatMoney(estimate.panelSavings, currency, 0)}
      />
      <LegendItem
        color="battery"
        label={t('simulator.battery')}
        value={formatMoney(estimate.batterySavings, currency, 0)}
      />
    </View>
  );
}

interface ResultCardProps {
  simulation: Simulation;
  currency: string;
}

export function ResultCard({
  simulation: { history, bestCase },
  currency,
}: ResultCardProps) {
  return (
    <Card>
      <Columns>
        {history && <PaybackFigure method="history" estimate={history} />}
        <PaybackFigure method="bestCase" estimate={bestCase} />
      </Columns>
      <CashFlowChart estimate={history ?? bestCase} currency={currency} />
      <Divider bold />
      <Columns minColumnWidth={MIN_BREAKDOWN_WIDTH} isBottomAligned>
        {history && (
          <SavingsBreakdown
            method="history"
            estimate={history}
            currency={currency}
          />
        )}
        <SavingsBreakdown
          method="bestCase"
          estimate={bestCase}
          currency={currency}
        />
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The height of the larger size, so the sliders below do not move.
  payback: { flexGrow: 1, justifyContent: 'flex-end', minHeight: 60 },
  breakdown: { gap: SPACING.xxs, paddingRight: SPACING.md },
});
