import { useGoBack } from '@/hooks/useGoBack';

import { BackButton } from './BackButton';
import type { ScreenContentProps } from './Screen';
import { Screen } from './Screen';
import type { HeaderContentProps } from './ScreenHeader';
import { ScreenHeader } from './ScreenHeader';

type StackScreenProps = Omit<HeaderContentProps, 'titleAction' | 'badge'> &
  ScreenContentProps;

/** A pushed screen, with a back button before its title. */
export function StackScreen({
  title,
  subtitle,
  actions,
  ...content
}: StackScreenProps) {
  const goBack = useGoBack();

  return (
    <Screen
      {...content}
      header={
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          actions={actions}
          backButton={<BackButton onPress={goBack} />}
        />
      }
    />
  );
}
