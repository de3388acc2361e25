import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LabeledIconButton } from '@/components/buttons/LabeledIconButton';
import type { PeriodProps } from '@/components/period/usePeriod';
import { clampDateRange } from '@/domain/time/isoDate';

export function ShareButton({ period, historyRange }: PeriodProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const range = clampDateRange(period.range, historyRange);

  return (
    <LabeledIconButton
      icon="share-variant-outline"
      label={t('history.share')}
      onPress={() => navigation.navigate('Reports', { range })}
    />
  );
}
