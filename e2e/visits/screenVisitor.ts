import type { Locator, Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';
import type { ParseKeys } from 'i18next';

import { fillFields, getButton } from '../support/controls';
import { createTranslator } from '../support/createTranslator';
import { pauseBatches } from '../support/pauseBatches';

/** Called once for each screen, dialog and state, while it is shown. */
type StateInspector = (stateName: string) => Promise<void>;

export type ScreenVisitor = ReturnType<typeof createScreenVisitor>;

/** Opens the app and leads it through a sequence of states. */
export type Visit = (visitor: ScreenVisitor) => Promise<void>;

/** Operates controls by translation key, in the language of `locale`. */
export function createScreenVisitor(
  page: Page,
  locale: string,
  inspector: StateInspector,
) {
  const t = createTranslator(locale);

  /** Matches the text of `key` with any value for its placeholders. */
  function getPattern(key: ParseKeys) {
    const literals = t(key, { skipInterpolation: true }).split(/{{\w+}}/);
    return new RegExp(
      literals.map(escapeRegExp).join('.+').replace(/\s+/g, '\\s+'),
    );
  }

  function waitForText(key: ParseKeys) {
    return page
      .getByText(getPattern(key))
      .filter({ visible: true })
      .first()
      .waitFor();
  }

  /** Presses the button whose label starts with the text of `key`. */
  function pressButton(key: ParseKeys) {
    return getButton(page, t(key)).last().click();
  }

  /** Presses the control whose label contains the text of `key`. */
  function pressControl(
    role: 'button' | 'radio' | 'switch' | 'tab',
    key: ParseKeys,
  ) {
    return page
      .getByRole(role, { name: getPattern(key) })
      .first()
      .click();
  }

  async function openMoreRow(key: ParseKeys) {
    await pressControl('tab', 'navigation.more');
    await pressButton(key);
  }

  async function enterTexts(textByKey: Partial<Record<ParseKeys, string>>) {
    for (const [key, text] of Object.entries(textByKey)) {
      await fillFields(page, { [t(key as ParseKeys)]: text });
    }
    await page.locator(':focus').blur();
  }

  /** Pauses the motion samples, so that a slow inspection cannot end the state. */
  async function runInspector(stateName: string) {
    await page.evaluate(() => window.devControls.phone.setIsPaused(true));
    await inspector(stateName);
    await page.evaluate(() => window.devControls.phone.setIsPaused(false));
  }

  /** Waits for the text of `expectedKey`, if given, before the inspection. */
  async function inspectState(stateName: string, expectedKey?: ParseKeys) {
    if (expectedKey) await waitForText(expectedKey);
    await runInspector(stateName);
  }

  async function inspectAndPress(stateName: string, buttonKey: ParseKeys) {
    await getButton(page, t(buttonKey)).last().waitFor();
    await runInspector(stateName);
    await pressButton(buttonKey);
  }

  async function inspectTooltip(stateName: string, chart: Locator) {
    await chart.hover();
    await page.mouse.down();
    await page.getByTestId('chart-tooltip').waitFor();
    await runInspector(stateName);
    await page.mouse.up();
  }

  /** Inspects the progress of the batched task that `startTask` starts. */
  async function inspectProgress(
    stateName: string,
    expectedKey: ParseKeys,
    startTask: () => Promise<void>,
  ) {
    const resumeBatches = await pauseBatches(page, async () => {
      await startTask();
      await waitForText(expectedKey);
    });
    await runInspector(stateName);
    await resumeBatches();
  }

  return {
    page,
    t,
    getPattern,
    waitForText,
    pressButton,
    pressControl,
    openMoreRow,
    enterTexts,
    inspectState,
    inspectAndPress,
    inspectTooltip,
    inspectProgress,
  };
}
