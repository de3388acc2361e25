import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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

import { roundYearlySavings } from './roundYearlySavings';

/** In characters. A longer amount at size 22 wraps its unit on a narrow phone. */
const MAX_LARGE_AMOUNT_LENGTH = 7;

interface SavingsBreakdownProps {
  simulation: Simulation;
  currency: string;
}

/** The yearly savings of each estimate, in total and for the panels and the battery. */
export function SavingsBreakdown({
  simulation: { history, bestCase },
  currency,
}: SavingsBreakdownProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const formatAmount = (amount: number) => formatMoney(amount, currency, 0);
  const amountLength = formatAmount(roundYearlySavings(bestCase)).length;

  function renderTotal(method: keyof Simulation, estimate: UpgradeEstimate) {
    const yearlySavings = roundYearlySavings(estimate);
    return (
      <Figure
        label={t(`simulator.savings.${method}`)}
        value={formatAmount(yearlySavings)}
        unit={t('simulator.perYear')}
        size={amountLength > MAX_LARGE_AMOUNT_LENGTH ? 18 : 22}
        color={getSavingsColor(yearlySavings)}
      />
    );
  }

  function renderParts({ panelSavings, batterySavings }: UpgradeEstimate) {
    return (
      <View style={styles.parts}>
        <LegendItem
          color="production"
          label={`${t('simulator.panels')} ${formatAmount(panelSavings)}`}
        />
        <LegendItem
          color="battery"
          label={`${t('simulator.battery')} ${formatAmount(batterySavings)}`}
        />
      </View>
    );
  }

  if (!history) {
    return (
      <Columns isBottomAligned>
        {renderTotal('bestCase', bestCase)}
        {renderParts(bestCase)}
      </Columns>
    );
  }

  return (
    <Columns isBottomAligned>
      <View>
        {renderTotal('history', history)}
        {renderParts(history)}
      </View>
      <View>
        {renderTotal('bestCase', bestCase)}
        {renderParts(bestCase)}
      </View>
    </Columns>
  );
}

const styles = StyleSheet.create({
  parts: { gap: SPACING.xxs, paddingVertical: SPACING.xxs },
});
