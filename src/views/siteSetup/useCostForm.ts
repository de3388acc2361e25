import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createFormResolver } from '@/components/forms/createFormResolver';
import { useFieldSchemas } from '@/components/forms/useFieldSchemas';
import type { IsoDate } from '@/domain/entities/primitives';
import type { Site } from '@/domain/entities/site';
import { SITE_RANGES } from '@/domain/entities/site';
import { useFormatters } from '@/hooks/useFormatters';

export type CostForm = ReturnType<typeof useCostForm>;

export function useCostForm(currency: string, today: IsoDate, site?: Site) {
  const { t } = useTranslation();
  const { createCostSchema, createTextSchema } = useFieldSchemas();
  const { formatCostInput } = useFormatters();

  const schema = z.object({
    systemCost: createTextSchema().pipe(
      createCostSchema(SITE_RANGES.systemCost, currency),
    ),
    installDate: createTextSchema().refine(
      date => date <= today,
      t('siteForm.invalid.installDate'),
    ),
  });

  return useForm({
    resolver: createFormResolver(schema),
    mode: 'onTouched',
    defaultValues: {
      systemCost: site ? formatCostInput(site.systemCost) : '',
      installDate: site?.installDate ?? '',
    },
  });
}
