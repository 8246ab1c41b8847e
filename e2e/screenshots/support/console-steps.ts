import path from 'node:path';
import { chooseRowAction } from '../../support/console-app';
import { fillField } from '../../support/user-actions';
import { ROOT_DIRECTORY } from '../../support/vite-builds';
import { waitUntilIdle } from './capture';

export const fillInput = (label, text) => page => fillField(page, label, text);

export const selectOption = name => page =>
  page.getByRole('option', { name }).first().click();

export const selectRowAction = (rowName, actionName) => page =>
  chooseRowAction(page, rowName, actionName);

/** Clicks the last button that is named `name`, which is in the topmost dialog. */
export const pressButton = name => page =>
  page.getByRole('button', { name, exact: true }).last().click();

export const clickMap = button => async page => {
  await page.locator('canvas').waitFor();
  await waitUntilIdle(page);
  await page
    .locator('canvas')
    .click({ position: { x: 120, y: 180 }, button, force: true });
};

export const chooseImportSample = fileName => page =>
  page
    .getByLabel('Choose a file')
    .setInputFiles(
      path.join(ROOT_DIRECTORY, 'server/dev/import-samples', fileName),
    );

export const waitForText = text => page => page.getByText(text).waitFor();
