import { useTranslation } from 'react-i18next';

import { LabeledIconButton } from '@/components/buttons/LabeledIconButton';
import { ListRow } from '@/components/lists/ListRow';
import type { Scenario } from '@/domain/entities/scenario';
import { useActiveSite } from '@/hooks/useActiveSite';
import { useFormatters } from '@/hooks/useFormatters';
import { usePaybackFormatter } from '@/views/simulator/usePaybackFormatter';

interface ScenarioRowProps {
  scenario: Scenario;
  onPress: () => void;
  onDelete: () => void;
}

export function ScenarioRow({ scenario, onPress, onDelete }: ScenarioRowProps) {
  const { t } = useTranslation();
  const { formatDecimal, formatMoney } = useFormatters();
  const { currency } = useActiveSite();
  const formatPayback = usePaybackFormatter();
  const { name } = scenario;
  const capacities = `${formatDecimal(scenario.addKwp)} kWp · ${formatDecimal(scenario.batteryKwh)} kWh`;
  const cost = formatMoney(
    scenario.panelCost + scenario.batteryCost,
    currency,
    0,
  );
  const payback = t('simulator.scenarios.bestCase', {
    payback: formatPayback(scenario.paybackYears),
  });

  return (
    <ListRow
      title={name}
      value={
        scenario.paybackYears === 0
          ? capacities
          : `${capacities} · ${cost}\n${payback}`
      }
      onPress={onPress}
      accessory={
        <LabeledIconButton
          icon="trash-can-outline"
          label={t('simulator.scenarios.delete', { name })}
          onPress={onDelete}
        />
      }
    />
  );
}
