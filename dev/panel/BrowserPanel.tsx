import type { Clock } from '@/services';
import type { AppStore } from '@/store';

import type { DevControls } from '../createDevControls';
import { SimulatedPhoneControls } from '../motion/SimulatedPhoneControls';
import type { Switches } from '../switches';
import { SWITCH_NAMES } from '../switches';
import { ClockSection } from './ClockSection';
import { FixtureSection } from './FixtureSection';
import { LoginSections } from './LoginSections';
import { NotificationSection } from './NotificationSection';
import { PanelSection } from './PanelSection';
import { SwitchSection } from './SwitchSection';

interface BrowserPanelProps {
  controls: DevControls;
  clock: Clock;
  store: AppStore;
  switches: Switches;
}

export function BrowserPanel({
  controls,
  clock,
  store,
  switches,
}: BrowserPanelProps) {
  return (
    <>
      <FixtureSection onLoad={controls.loadFixture} />
      <ClockSection clock={clock} store={store} onSetNow={controls.setNow} />
      <LoginSections
        onCopy={text => void navigator.clipboard.writeText(text)}
      />
      <PanelSection title="Simulated phone">
        <SimulatedPhoneControls phone={controls.phone} />
      </PanelSection>
      {SWITCH_NAMES.map(name => (
        <SwitchSection key={name} name={name} switches={switches} />
      ))}
      <NotificationSection
        title="Scheduled notifications"
        listNotifications={controls.listScheduledNotifications}
        onTap={controls.tapNotification}
      />
      <NotificationSection
        title="Delivered notifications"
        listNotifications={controls.listDeliveredNotifications}
        onTap={controls.tapNotification}
      />
    </>
  );
}
