import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { Figure } from '@/components/figures/Figure';
import type {
  Simulation,
  UpgradeEstimate,
} from '@/domain/simulator/simulateUpgrade';

import { CashFlowChart } from './CashFlowChart';
import { SavingsBreakdown } from './SavingsBreakdown';
import { usePaybackFormatter } from './usePaybackFormatter';

interface PaybackFigureProps {
  method: keyof Simulation;
  estimate: UpgradeEstimate;
}

function PaybackFigure({
  method,
  estimate: { paybackYears },
}: PaybackFigureProps) {
  const { t } = useTranslation();
  const formatPayback = usePaybackFormatter();

  return (
    <View style={styles.payback}>
      <Figure
        label={t(`simulator.payback.${method}`)}
        value={formatPayback(paybackYears)}
        size={paybackYears ? 28 : 18}
        color={paybackYears === 0 ? 'onSurfaceVariant' : 'onSurface'}
      />
    </View>
  );
}

interface ResultCardProps {
  simulation: Simulation;
  currency: string;
}

export function ResultCard({ simulation, currency }: ResultCardProps) {
  const { history, bestCase } = simulation;
  // Without a cost, both figures would show the same prompt.
  const isBestCaseRedundant = history?.paybackYears === 0;
  const hasMixedSizes =
    history?.paybackYears === null && bestCase.paybackYears !== null;

  return (
    <Card>
      <Columns isBottomAligned={!hasMixedSizes}>
        {history && <PaybackFigure method="history" estimate={history} />}
        {!isBestCaseRedundant && (
          <PaybackFigure method="bestCase" estimate={bestCase} />
        )}
      </Columns>
      <CashFlowChart estimate={history ?? bestCase} currency={currency} />
      <Divider bold />
      <SavingsBreakdown simulation={simulation} currency={currency} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The height of the larger size, so the sliders below do not move.
  payback: { minHeight: 54 },
});
