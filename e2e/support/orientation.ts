import type { Page } from '@playwright/test';

import type { MotionScriptName } from '../../dev/motion/motionScripts';
import type { PhoneSettings } from '../../dev/motion/phoneSettings';
import { openMoreRow } from './controls';
import { openApp } from './openApp';

/** Without noise, so that the rounded angles do not depend on timing. */
export async function openAssistant(
  page: Page,
  phoneSettings: Partial<PhoneSettings> = {},
) {
  await openApp(page, { fixture: 'unlinked' });
  await advancePhone(page, 0, { hasNoise: false, ...phoneSettings });
  await openMoreRow(page, /^Orientation/);
}

/** Applies `changes` to the simulated phone and emits that duration at once. */
export function advancePhone(
  page: Page,
  durationSeconds: number,
  changes: Partial<PhoneSettings> = {},
) {
  return page.evaluate(
    step => {
      window.devControls.phone.updateSettings(step.changes);
      window.devControls.phone.advanceSeconds(step.durationSeconds);
    },
    { changes, durationSeconds },
  );
}

export function startPhoneScript(page: Page, scriptName: MotionScriptName) {
  return page.evaluate(
    name => window.devControls.phone.startScript(name),
    scriptName,
  );
}
