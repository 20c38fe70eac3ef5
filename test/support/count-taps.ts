/** Counts the page's pointer events during `task`. */
export async function countTaps({page}, task) {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => window.tapCount++, {
      capture: true,
    });
  });
  await task();
  return page.evaluate(() => window.tapCount);
}
