import { BackButton } from './BackButton';
import type { ScreenContentProps } from './Screen';
import { Screen } from './Screen';
import type { HeaderContentProps } from './ScreenHeader';
import { ScreenHeader } from './ScreenHeader';

interface TabScreenProps extends HeaderContentProps, ScreenContentProps {
  /** Adds a back button, for navigation within the tab. */
  onBack?: () => void;
}

/** A screen above the tab bar, with a large title. */
export function TabScreen({
  title,
  subtitle,
  titleAction,
  badge,
  actions,
  onBack,
  ...content
}: TabScreenProps) {
  return (
    <Screen
      {...content}
      hasTabBar
      header={
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          titleAction={titleAction}
          badge={badge}
          actions={actions}
          backButton={onBack && <BackButton onPress={onBack} />}
        />
      }
    />
  );
}
