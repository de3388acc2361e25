import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { FieldRow } from '@/components/forms/FieldRow';
import { NumberField } from '@/components/forms/NumberField';
import { SliderField } from '@/components/forms/SliderField';
import { SCENARIO_RANGES } from '@/domain/entities/scenario';
import type { Site } from '@/domain/entities/site';
import type { Upgrade } from '@/domain/simulator/simulateUpgrade';
import { useFormatters } from '@/hooks/useFormatters';

import { getSliderScales } from './sliderScales';
import type { UpgradeForm } from './useUpgradeForm';

const EQUIPMENT_FIELDS = {
  panels: { capacityField: 'addKwp', costField: 'panelCost', unit: 'kWp' },
  battery: {
    capacityField: 'batteryKwh',
    costField: 'batteryCost',
    unit: 'kWh',
  },
} as const;

interface EquipmentFieldsProps {
  equipment: keyof typeof EQUIPMENT_FIELDS;
  site: Site;
  form: UpgradeForm;
  upgrade: Upgrade;
}

/** The capacity, as a slider and a field, and the cost of the panels or the battery. */
export function EquipmentFields({
  equipment,
  site,
  form,
  upgrade,
}: EquipmentFieldsProps) {
  const { t } = useTranslation();
  const { formatDecimal, formatMoney, formatNumberInput, getCurrencySymbol } =
    useFormatters();
  const { capacityField, costField, unit } = EQUIPMENT_FIELDS[equipment];
  const { max, step } = getSliderScales(site.capacityKwp)[capacityField];
  const capacity = upgrade[capacityField];
  const cost = upgrade[costField];
  const isCostOmitted =
    capacity > 0 && cost === 0 && upgrade.panelCost + upgrade.batteryCost > 0;

  function setField(name: keyof Upgrade, text: string) {
    form.setValue(name, text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <View>
        <SliderField
          label={t(`simulator.${equipment}`)}
          value={capacity}
          quantity={{ value: formatDecimal(capacity), unit }}
          range={{ min: 0, max }}
          step={step}
          onChange={value => setField(capacityField, formatNumberInput(value))}
        />
        <FieldRow>
          <NumberField
            control={form.control}
            name={capacityField}
            label={t(`simulator.fields.${equipment}.capacity`)}
            range={SCENARIO_RANGES[capacityField]}
            unit={unit}
            selectTextOnFocus
          />
          <NumberField
            control={form.control}
            name={costField}
            label={t(`simulator.fields.${equipment}.cost`)}
            hint={isCostOmitted ? t('simulator.fields.omittedCost') : undefined}
            range={SCENARIO_RANGES[costField]}
            unit={getCurrencySymbol(site.currency)}
          />
        </FieldRow>
      </View>
      {capacity === 0 && cost > 0 && (
        <Notice
          tone="warning"
          title={t(`simulator.fields.${equipment}.unusedCost`, {
            amount: formatMoney(cost, site.currency, 0),
          })}
          action={{
            label: t(`simulator.fields.${equipment}.clearCost`),
            onPress: () => {
              setField(costField, '');
            },
          }}
        />
      )}
    </>
  );
}
