import { useSyncExternalStore } from 'react';

import type { Switches, SwitchName } from '../switches';
import { SWITCH_OPTIONS } from '../switches';
import { OptionChips } from './OptionChips';
import { PanelSection } from './PanelSection';

const HEADINGS: Record<SwitchName, { title: string; description?: string }> = {
  inverter: {
    title: 'Inverter cloud',
    description: 'Applies from the next request.',
  },
  prices: {
    title: 'Price service',
    description: 'Applies to prices that are not stored yet.',
  },
  network: { title: 'Network' },
  location: { title: 'Location' },
  notifications: { title: 'Notification permission' },
  storage: {
    title: 'Storage',
    description: 'Reload the page to start the app in this state.',
  },
};

interface SwitchSectionProps<Name> {
  name: Name;
  switches: Switches;
}

export function SwitchSection<Name extends SwitchName>({
  name,
  switches,
}: SwitchSectionProps<Name>) {
  const { subscribe, getValue, setValue } = switches[name];
  const value = useSyncExternalStore(subscribe, getValue);
  const { title, description } = HEADINGS[name];

  return (
    <PanelSection title={title} description={description}>
      <OptionChips
        options={SWITCH_OPTIONS[name]}
        selectedOption={value}
        onSelect={setValue}
      />
    </PanelSection>
  );
}
