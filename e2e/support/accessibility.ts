import AxeBuilder from '@axe-core/playwright';
import { expectTheme } from './console-app';

/** Returns one line per element that has a serious or critical axe violation. */
export async function findSeriousViolations(page) {
  // Axe would measure the contrast of a color that is still changing.
  await page.waitForFunction(() =>
    document.getAnimations().every(({ playState }) => playState !== 'running'),
  );
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

/** Makes the console follow the browser's color scheme from its next load. */
export function selectSystemTheme(page) {
  return page.addInitScript(() =>
    localStorage.setItem('crewlight.preferences', '{"theme":"system"}'),
  );
}

/** Checks the current view in both themes. Requires `selectSystemTheme`. */
export async function findSeriousViolationsByTheme(page) {
  const violationsByTheme = {};
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expectTheme(page, colorScheme);
    violationsByTheme[colorScheme] = await findSeriousViolations(page);
  }
  return violationsByTheme;
}
