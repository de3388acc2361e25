import type { IsoDateTime } from '@/domain/entities/primitives';
import type { LocalNotification } from '@/services';

import type { BrowserServices } from './browser/createBrowserServices';
import { writeParameter } from './browser/queryParameters';
import type { DevClock } from './devClock';
import type { FixtureName } from './fixtures/fixtures';
import type { SimulatedPhone } from './motion/simulatedPhone';
import type { Switches, SwitchName, SwitchValues } from './switches';

/** The controls of the browser preview, for its panel and for Playwright. */
export interface DevControls {
  /** Reloads the page and replaces all data. */
  loadFixture: (name: FixtureName) => void;
  setSwitch: <Name extends SwitchName>(
    name: Name,
    value: SwitchValues[Name],
  ) => void;
  /** Also resumes the app, which then syncs. Null returns to the real time. */
  setNow: (now: IsoDateTime | null) => void;
  /** Moves the app to the background and back. */
  resumeApp: () => void;
  phone: SimulatedPhone;
  listScheduledNotifications: () => LocalNotification[];
  listDeliveredNotifications: () => LocalNotification[];
  tapNotification: (siteId: string) => void;
}

declare global {
  interface Window {
    /** Set once the fixture, if any, has loaded. */
    devControls: DevControls;
  }
}

interface DevControlsOptions {
  services: BrowserServices;
  clock: DevClock;
  switches: Switches;
  phone: SimulatedPhone;
}

export function createDevControls({
  services: { lifecycle, notifier },
  clock,
  switches,
  phone,
}: DevControlsOptions): DevControls {
  function resumeApp() {
    lifecycle.setIsInForeground(false);
    // React would batch two changes in one task and render neither.
    setTimeout(() => lifecycle.setIsInForeground(true));
  }

  return {
    loadFixture: name => {
      writeParameter('fixture', name);
      writeParameter('inverter', null);
      location.reload();
    },
    setSwitch: (name, value) => switches[name].setValue(value),
    setNow: now => {
      clock.setNow(now);
      writeParameter('now', now);
      resumeApp();
    },
    resumeApp,
    phone,
    listScheduledNotifications: notifier.listScheduledNotifications,
    listDeliveredNotifications: notifier.listDeliveredNotifications,
    tapNotification: notifier.tapNotification,
  };
}
