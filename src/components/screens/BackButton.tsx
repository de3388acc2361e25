import { useTranslation } from 'react-i18next';

import { LabeledIconButton } from '@/components/buttons/LabeledIconButton';

export function BackButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();

  return (
    <LabeledIconButton
      icon="arrow-left"
      label={t('common.back')}
      onPress={onPress}
    />
  );
}
