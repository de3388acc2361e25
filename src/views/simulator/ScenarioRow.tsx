import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { LabeledIconButton } from '@/components/LabeledIconButton';
import { ListRow } from '@/components/ListRow';
import type { Scenario } from '@/domain/entities/scenario';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppDispatch } from '@/hooks/useStore';
import { removeScenario } from '@/slices/scenarios';

import { usePaybackText } from './usePaybackText';

interface ScenarioRowProps {
  scenario: Scenario;
  onPress: () => void;
}

export function ScenarioRow({ scenario, onPress }: ScenarioRowProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDecimal } = useFormatters();
  const formatPayback = usePaybackText();
  const [isConfirming, setIsConfirming] = useState(false);
  const { name } = scenario;
  const capacities = `${formatDecimal(scenario.addKwp)} kWp · ${formatDecimal(scenario.batteryKwh)} kWh`;
  const payback = t('simulator.scenarios.bestCase', {
    payback: formatPayback(scenario.paybackYears),
  });

  return (
    <>
      <ListRow
        title={name}
        value={
          scenario.paybackYears === 0 ? capacities : `${capacities}\n${payback}`
        }
        onPress={onPress}
        accessory={
          <LabeledIconButton
            icon="trash-can-outline"
            label={t('simulator.scenarios.delete', { name })}
            onPress={() => {
              setIsConfirming(true);
            }}
          />
        }
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={t('simulator.scenarios.deleteTitle')}
        message={t('simulator.scenarios.deleteMessage', { name })}
        confirmLabel={t('common.delete')}
        onConfirm={() => dispatch(removeScenario(scenario.id))}
        onDismiss={() => {
          setIsConfirming(false);
        }}
      />
    </>
  );
}
