import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LabeledIconButton } from '@/components/LabeledIconButton';
import { clampDateRange } from '@/domain/time/isoDate';

import type { PeriodProps } from './usePeriod';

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
