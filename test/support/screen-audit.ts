import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';

const VIEWPORTS = [
  {width: 320, height: 640},
  {width: 360, height: 800},
];
const LAYOUT_DELAY_MS = 350;

/** Keyboard scrolling of a region applies to browsers only; a phone scrolls by touch. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

/**
 * With `SCREENSHOTS=1`, saves the current screen at both sizes in both languages to
 * `build/screenshots`, and fails on a serious accessibility finding. Otherwise does nothing.
 */
export async function auditScreen(page, name) {
  if (!process.env.SCREENSHOTS) return;
  for (const language of ['hi', 'en']) {
    await page.evaluate(value => window.khidkiDev.setLanguage(value), language);
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({
        path: `build/screenshots/${name}.${language}.${viewport.width}.png`,
      });
    }
  }
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .include('#phone')
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  const seriousFindings = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes[0].html.slice(0, 300)}`);
  expect.soft(seriousFindings, `accessibility of ${name}`).toEqual([]);
}
