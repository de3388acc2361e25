import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { DateField } from '@/components/forms/DateField';
import { NumberField } from '@/components/forms/NumberField';
import type { IsoDate } from '@/domain/entities/primitives';
import { SITE_RANGES } from '@/domain/entities/site';
import { useFormatters } from '@/hooks/useFormatters';

import type { CostForm } from './useCostForm';

const EARLIEST_INSTALL_DATE = '1990-01-01';

interface CostFieldsProps {
  form: CostForm;
  currency: string;
  today: IsoDate;
}

export function CostFields({ form, currency, today }: CostFieldsProps) {
  const { t } = useTranslation();
  const { getCurrencySymbol } = useFormatters();

  return (
    <Card title={t('siteForm.investment')}>
      <NumberField
        control={form.control}
        name="systemCost"
        label={t('siteForm.systemCost')}
        hint={t('siteForm.systemCostHint')}
        range={SITE_RANGES.systemCost}
        unit={getCurrencySymbol(currency)}
      />
      <DateField
        control={form.control}
        name="installDate"
        label={t('siteForm.installDate')}
        hint={t('siteForm.installDateHint')}
        bounds={{ from: EARLIEST_INSTALL_DATE, to: today }}
      />
    </Card>
  );
}
