import { fireEvent, screen } from '@testing-library/react-native';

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

export async function setSwitch(name: string, isChecked: boolean) {
  await fireEvent(
    await screen.findByRole('switch', { name }),
    'valueChange',
    isChecked,
  );
}
