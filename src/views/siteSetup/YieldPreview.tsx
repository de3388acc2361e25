import { sum } from 'es-toolkit/math/sum';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Figure } from '@/components/figures/Figure';
import { estimateMonthlyYield } from '@/domain/forecast/estimateMonthlyYield';
import { useFormatters } from '@/hooks/useFormatters';

import type { SystemValues } from './useSystemForm';

/** Lets the user notice a mistyped capacity or direction before saving. */
export function YieldPreview({ system }: { system: SystemValues }) {
  const { t } = useTranslation();
  const { formatEnergyParts } = useFormatters();
  const yearlyKwh = useMemo(() => sum(estimateMonthlyYield(system)), [system]);

  return (
    <Card>
      <Figure
        icon="white-balance-sunny"
        size={36}
        label={t('siteForm.typicalYear')}
        caption={t('siteForm.typicalYearBasis')}
        {...formatEnergyParts(yearlyKwh)}
      />
    </Card>
  );
}
