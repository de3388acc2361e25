import type { ScreenContentProps } from './Screen';
import { Screen } from './Screen';
import type { HeaderContentProps } from './ScreenHeader';
import { ScreenHeader } from './ScreenHeader';

/** A screen above the tab bar, with a large title. */
export function TabScreen({
  title,
  subtitle,
  titleAction,
  actions,
  ...content
}: HeaderContentProps & ScreenContentProps) {
  return (
    <Screen
      {...content}
      hasTabBar
      header={
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          titleAction={titleAction}
          actions={actions}
        />
      }
    />
  );
}
