import { readFileSync } from 'node:fs';
import { expectTheme } from './console-app';

const AXE_SOURCE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');

/** Evaluates the source, because the content security policy refuses an inline script. */
async function loadAxe(page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(AXE_SOURCE);
  }
}

/** Returns one line per element that has a serious or critical axe violation. */
export async function findSeriousViolations(page) {
  // Axe would measure the contrast of a color that is still changing.
  await page.waitForFunction(() =>
    document.getAnimations().every(({ playState }) => playState !== 'running'),
  );
  await loadAxe(page);
  const violations = await page.evaluate(async () => {
    const results = await window.axe.run({ resultTypes: ['violations'] });
    return results.violations;
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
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
