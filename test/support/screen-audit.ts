import {expect} from '@playwright/test';
import axe from 'axe-core';

const NARROW_VIEWPORT = {width: 320, height: 640};
const SCREENSHOT_DELAY_MS = 350;

const AXE_OPTIONS = {
  resultTypes: ['violations'],
  iframes: false,
  // Keyboard scrolling of a region applies to browsers only; a phone scrolls by touch.
  rules: {'scrollable-region-focusable': {enabled: false}},
};

/** Runs in the page: the visible text that is wider than its box or the window. */
function listOverflowingTexts() {
  const isInHorizontalList = element =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalList(element.parentElement));
  const isOverflowing = element => {
    const {left, right} = element.getBoundingClientRect();
    const isClipped =
      element.scrollWidth > element.clientWidth + 1 &&
      getComputedStyle(element).textOverflow !== 'ellipsis';
    const isOutsideWindow = left < -1 || right > window.innerWidth + 1;
    return isClipped || (isOutsideWindow && !isInHorizontalList(element));
  };
  return [
    ...document.querySelectorAll('#phone [dir="auto"]:not(input, textarea)'),
  ]
    .filter(
      element =>
        element.textContent &&
        element.checkVisibility() &&
        isOverflowing(element),
    )
    .map(element => element.textContent);
}

/** Runs in the page. Resize observers and the renders that they cause take two frames. */
async function waitForLayout() {
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
}

async function listSeriousViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window)))
    await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async options => (await window.axe.run('#phone', options)).violations,
    AXE_OPTIONS,
  );
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes[0].html.slice(0, 300)}`);
}

async function saveScreenshots(page, name, viewports) {
  for (const language of ['hi', 'en']) {
    await page.evaluate(value => window.khidkiDev.setLanguage(value), language);
    for (const viewport of viewports) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(SCREENSHOT_DELAY_MS);
      await page.screenshot({
        path: `build/screenshots/${name}.${language}.${viewport.width}.png`,
      });
    }
  }
}

/**
 * Fails on a serious accessibility finding, or on text that overflows a narrow phone.
 * With `SCREENSHOTS=1`, it also saves the screen at both sizes in both languages.
 */
export async function auditScreen(page, name) {
  const viewport = page.viewportSize();
  expect
    .soft(await listSeriousViolations(page), `accessibility of ${name}`)
    .toEqual([]);

  await page.setViewportSize({...viewport, width: NARROW_VIEWPORT.width});
  await page.evaluate(waitForLayout);
  await expect
    .poll(() => page.evaluate(listOverflowingTexts), `overflow of ${name}`)
    .toEqual([]);
  await page.setViewportSize(viewport);

  if (process.env.SCREENSHOTS)
    await saveScreenshots(page, name, [NARROW_VIEWPORT, viewport]);
}
