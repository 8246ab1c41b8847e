import { fireEventAsync, screen, within } from '@testing-library/react-native';

/** Waits for the enabled control with `role` and `name`, and presses it. */
export async function pressControl(role: string, name: string | RegExp) {
  await fireEventAsync.press(
    await screen.findByRole(role, { name, disabled: false }),
  );
}

export const pressButton = (name: string | RegExp) =>
  pressControl('button', name);

export async function fillField(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** For a sheet whose button has the same name as a control on the screen behind it. */
export async function pressSheetButton(sheetTitle: string, name: string) {
  const sheet = await screen.findByLabelText(sheetTitle);
  await fireEventAsync.press(within(sheet).getByRole('button', { name }));
}
