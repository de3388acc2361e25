import type { Page } from '@playwright/test';
import type { ParseKeys } from 'i18next';

import { fillFields, getButton } from './controls';
import { createTranslator } from './createTranslator';

/** Called once for each screen and dialog, while it is open. */
type ScreenInspector = (screenName: string) => Promise<void>;

type ValueByKey<Value> = Partial<Record<ParseKeys, Value>>;

export type ScreenVisitor = ReturnType<typeof createScreenVisitor>;

/** Operates controls by translation key, in the language of `locale`. */
export function createScreenVisitor(
  page: Page,
  locale: string,
  inspectScreen: ScreenInspector,
) {
  const t = createTranslator(locale);

  function waitForButton(key: ParseKeys) {
    return getButton(page, t(key)).first().waitFor();
  }

  function pressButton(key: ParseKeys) {
    return getButton(page, t(key)).first().click();
  }

  function selectControl(role: 'radio' | 'switch' | 'tab', key: ParseKeys) {
    return page
      .getByRole(role, { name: t(key) })
      .first()
      .click();
  }

  async function enterTexts(textByKey: ValueByKey<string>) {
    for (const [key, text] of Object.entries(textByKey)) {
      await fillFields(page, { [t(key as ParseKeys)]: text });
    }
  }

  async function inspectAndClose(screenName: string, closeKey: ParseKeys) {
    await waitForButton(closeKey);
    await inspectScreen(screenName);
    await pressButton(closeKey);
  }

  /** Opens the screen or dialog behind each button, inspects it and closes it. */
  async function visitButtons(closeKeyByButtonKey: ValueByKey<ParseKeys>) {
    for (const [key, closeKey] of Object.entries(closeKeyByButtonKey)) {
      await pressButton(key as ParseKeys);
      await inspectAndClose(key, closeKey);
    }
  }

  async function visitScreen(buttonKey: ParseKeys) {
    await pressButton(buttonKey);
    await inspectScreen(buttonKey);
  }

  async function visitOption(role: 'radio' | 'tab', key: ParseKeys) {
    await selectControl(role, key);
    await inspectScreen(key);
  }

  return {
    page,
    t,
    inspectScreen,
    waitForButton,
    pressButton,
    selectControl,
    enterTexts,
    inspectAndClose,
    visitButtons,
    visitScreen,
    visitOption,
  };
}
