import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { Figure } from '@/components/figures/Figure';
import { MISSING_VALUE } from '@/translations/numberFormatters';

export function NoMeterCard() {
  const { t } = useTranslation();

  return (
    <Card>
      <Columns isBottomAligned>
        <Figure
          label={t('dashboard.ratios.selfConsumption')}
          value={MISSING_VALUE}
          size={18}
        />
        <Figure
          label={t('dashboard.ratios.selfSufficiency')}
          value={MISSING_VALUE}
          size={18}
        />
      </Columns>
      <AppText variant="caption">{t('dashboard.ratios.noMeter')}</AppText>
    </Card>
  );
}
