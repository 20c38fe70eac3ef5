import {expect} from '@playwright/test';

import {LANGUAGES} from '@contract';

const NARROW_VIEWPORT = {width: 320, height: 640};
const SCREENSHOT_DELAY_MS = 350;

const {SCREENSHOTS} = process.env;
const SCREENSHOT_LANGUAGES = (
  SCREENSHOTS === '1' ? 'hi,en' : SCREENSHOTS
)?.split(',');

const AXE_OPTIONS = {
  resultTypes: ['violations'],
  iframes: false,
  // Keyboard scrolling of a region applies to browsers only; a phone scrolls by touch.
  rules: {'scrollable-region-focusable': {enabled: false}},
};

/** Runs in the page: the visible text that is wider than its box, the window or, with `checksParent`, its parent. */
function listOverflowingTexts({checksParent = false} = {}) {
  const isInHorizontalList = element =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalList(element.parentElement));
  const isOverflowing = element => {
    const {left, right, width} = element.getBoundingClientRect();
    const isClipped =
      element.scrollWidth > element.clientWidth + 1 &&
      getComputedStyle(element).textOverflow !== 'ellipsis';
    const isOutsideWindow = left < -1 || right > window.innerWidth + 1;
    const isWiderThanParent =
      checksParent &&
      width > element.parentElement.getBoundingClientRect().width + 1;
    return (
      isClipped ||
      isWiderThanParent ||
      (isOutsideWindow && !isInHorizontalList(element))
    );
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
    await page.addScriptTag({path: require.resolve('axe-core/axe.min.js')});
  const violations = await page.evaluate(
    async options => (await window.axe.run('#phone', options)).violations,
    AXE_OPTIONS,
  );
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes[0].html.slice(0, 300)}`);
}

async function switchLanguage(page, language) {
  await page.evaluate(value => window.khidkiDev.setLanguage(value), language);
  await page.evaluate(waitForLayout);
  await page.evaluate(() => document.fonts.ready);
}

/** The preview fetches a font at its first use, which fails once the page is offline. */
export async function loadScreenshotFonts(page) {
  if (!SCREENSHOTS) return;
  await page.evaluate(async () => {
    await Promise.all([...document.fonts].map(font => font.load()));
  });
}

async function auditLanguages(page, name, viewports) {
  for (const language of SCREENSHOT_LANGUAGES) {
    expect(LANGUAGES, 'each language in SCREENSHOTS').toContain(language);
    await switchLanguage(page, language);
    for (const viewport of viewports) {
      const variantName = `${name}.${language}.${viewport.width}`;
      await page.setViewportSize(viewport);
      await page.waitForTimeout(SCREENSHOT_DELAY_MS);
      await page.screenshot({path: `build/screenshots/${variantName}.png`});
      expect
        .soft(
          await page.evaluate(listOverflowingTexts, {checksParent: true}),
          `overflow of ${variantName}`,
        )
        .toEqual([]);
    }
  }
  await switchLanguage(page, 'en');
}

/**
 * Fails on a serious accessibility finding, or on text that overflows a narrow phone. For each
 * language in `SCREENSHOTS`, it also saves the screen and checks overflow, at both sizes.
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

  if (SCREENSHOTS)
    await auditLanguages(page, name, [NARROW_VIEWPORT, viewport]);
}
