import { openPhone } from './browser.js';

/** As `openPhone`, with a touch screen and timers that a test can hold still. */
export async function openTouchPhone(t, server, options) {
  const page = await openPhone(t, server, { ...options, hasTouch: true });
  await page.clock.install();
  await page.reload();
  return page;
}

/**
 * Touches a button, waits for `changed()`, and touches the same place 300 ms later by the page's
 * clock, which stands still otherwise so that a slow machine cannot part the two.
 */
export async function doubleTap(page, name, changed, at = 0.5) {
  const button = page.getByRole('button', { name, exact: true }).filter({ visible: true }).first();
  await button.click({ trial: true });
  const { x, y, width, height } = await button.boundingBox();
  const touch = () => page.touchscreen.tap(x + width * at, y + height / 2);
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 3000));
  await touch();
  await page.clock.runFor(300);
  await changed();
  await touch();
  await page.clock.resume();
}
