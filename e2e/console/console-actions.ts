export const clickButton = (scope, name) =>
  scope.getByRole('button', { name, exact: true }).click();

export const fillField = (scope, label, text) =>
  scope.getByLabel(label, { exact: true }).fill(text);

export async function chooseRowAction(page, rowName, actionName) {
  await clickButton(page, `Actions for ${rowName}`);
  await page.getByRole('menuitem', { name: actionName }).click();
}

/** Clicks a button of the open dialog and waits until the dialog closes. */
export async function submitDialog(page, buttonName) {
  const button = page
    .getByRole('dialog')
    .getByRole('button', { name: buttonName, exact: true });
  await button.click();
  await button.waitFor({ state: 'detached' });
}
