import { useTranslation } from 'react-i18next';

import { LabeledIconButton } from '@/components/buttons/LabeledIconButton';
import { useGoBack } from '@/hooks/useGoBack';

import type { ScreenContentProps } from './Screen';
import { Screen } from './Screen';
import type { HeaderContentProps } from './ScreenHeader';
import { ScreenHeader } from './ScreenHeader';

interface StackScreenProps
  extends Omit<HeaderContentProps, 'titleAction'>, ScreenContentProps {
  /** Replaces the default action, which returns to the previous screen. */
  onBack?: () => void;
}

/** A pushed screen, with a back button before its title. */
export function StackScreen({
  title,
  subtitle,
  actions,
  onBack,
  ...content
}: StackScreenProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return (
    <Screen
      {...content}
      header={
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          actions={actions}
          backButton={
            <LabeledIconButton
              icon="arrow-left"
              label={t('common.back')}
              onPress={onBack ?? goBack}
            />
          }
        />
      }
    />
  );
}
