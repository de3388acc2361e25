import { fireEvent, screen, within } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function selectOption(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function selectTab(name: string) {
  await fireEvent.press(await screen.findByRole('tab', { name }));
}

/** Replaces the text of each field, as pasting does. */
export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

/** `name` is needed only when several sliders are visible. */
export async function dragSlider(value: number, name?: string) {
  const control = await screen.findByRole('adjustable', { name });
  await fireEvent(
    within(control).getByTestId('slider', { includeHiddenElements: true }),
    'valueChange',
    value,
  );
}

export async function setSwitch(name: string, isChecked: boolean) {
  await fireEvent(
    await screen.findByRole('switch', { name }),
    'valueChange',
    isChecked,
  );
}

/** Performs the screen reader's swipe up (`increment`) or down. */
export async function swipeAdjustable(
  name: string,
  actionName: 'increment' | 'decrement',
) {
  await fireEvent(
    await screen.findByRole('adjustable', { name }),
    'accessibilityAction',
    { nativeEvent: { actionName } },
  );
}
