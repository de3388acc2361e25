import { round } from 'es-toolkit/math/round';
import { mapValues } from 'es-toolkit/object/mapValues';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { createFormResolver } from '@/components/forms/createFormResolver';
import type { FieldSchemas } from '@/components/forms/fieldSchemas';
import { useFieldSchemas } from '@/components/forms/useFieldSchemas';
import { SCENARIO_RANGES } from '@/domain/entities/scenario';
import type { Site } from '@/domain/entities/site';
import type { Upgrade } from '@/domain/simulator/simulateUpgrade';
import { useFormatters } from '@/hooks/useFormatters';

import { getSliderScales } from './sliderScales';

const DEFAULT_PRICE_CHANGE_PCT = 2;

export type UpgradeForm = ReturnType<typeof useUpgradeForm>['form'];

/** The costs start empty, because they depend on the country and the installer. */
function createInitialUpgrade(site: Site): Upgrade {
  const scales = getSliderScales(site.capacityKwp);

  return {
    addKwp: round(scales.addKwp.max * 0.3, 1),
    batteryKwh: scales.batteryKwh.max * 0.5,
    panelCost: 0,
    batteryCost: 0,
    priceChangePct: DEFAULT_PRICE_CHANGE_PCT,
  };
}

function createUpgradeSchema(
  { createNumberSchema, createCostSchema }: FieldSchemas,
  currency: string,
) {
  const emptyAsZeroSchema = z.string().transform(text => text.trim() || '0');
  const { addKwp, batteryKwh, panelCost, batteryCost, priceChangePct } =
    SCENARIO_RANGES;

  return z.object({
    addKwp: emptyAsZeroSchema.pipe(createNumberSchema(addKwp, 'kWp')),
    batteryKwh: emptyAsZeroSchema.pipe(createNumberSchema(batteryKwh, 'kWh')),
    panelCost: emptyAsZeroSchema.pipe(createCostSchema(panelCost, currency)),
    batteryCost: emptyAsZeroSchema.pipe(
      createCostSchema(batteryCost, currency),
    ),
    priceChangePct: emptyAsZeroSchema.pipe(
      createNumberSchema(priceChangePct, '%'),
    ),
  });
}

/** `upgrade` has each field's last valid value, so the results do not flicker during typing. */
export function useUpgradeForm(site: Site) {
  const fieldSchemas = useFieldSchemas();
  const { formatNumberInput, formatCostInput } = useFormatters();
  const schema = useMemo(
    () => createUpgradeSchema(fieldSchemas, site.currency),
    [fieldSchemas, site.currency],
  );
  const [upgrade, setUpgrade] = useState(() => createInitialUpgrade(site));

  function formatFields(values: Upgrade) {
    const formatCost = (cost: number) =>
      cost === 0 ? '' : formatCostInput(cost);

    return {
      addKwp: formatNumberInput(values.addKwp),
      batteryKwh: formatNumberInput(values.batteryKwh),
      panelCost: formatCost(values.panelCost),
      batteryCost: formatCost(values.batteryCost),
      priceChangePct: formatNumberInput(values.priceChangePct),
    };
  }

  const form = useForm({
    resolver: createFormResolver(schema),
    mode: 'onTouched',
    defaultValues: formatFields(upgrade),
  });
  const texts = useWatch({ control: form.control });
  const latestUpgrade = mapValues(
    upgrade,
    (value, name) => schema.shape[name].safeParse(texts[name]).data ?? value,
  );
  if (!isEqual(latestUpgrade, upgrade)) setUpgrade(latestUpgrade);

  function resetFields(values: Upgrade) {
    form.reset(formatFields(values));
  }

  return {
    form,
    upgrade,
    isValid: schema.safeParse(texts).success,
    resetFields,
  };
}
