import { expect } from '@playwright/test';

/** Resolves once the page has drawn two more frames. */
export const drawn = (page) =>
  page.evaluate(() => new Promise(requestAnimationFrame).then(() => new Promise(requestAnimationFrame)));

/** The time of the last touch. Each tap is dated well after it, so that none needs a wait. */
let lastTouch = 0;

/** Runs in the page. Of a control that is taller than its list, only a part can be hit. */
function spotOn(node) {
  const { left, top, width, height } = node.getBoundingClientRect();
  const spots = [0.5, 0.3, 0.7, 0.1, 0.9].map((down) => ({ x: left + width * 0.75, y: top + height * down }));
  return spots.find(({ x, y }) => node.contains(document.elementFromPoint(x, y)));
}

/** Returns a way to tap the spot where a control is now, at a date in seconds. */
async function aimAt(page, control) {
  const touchPoints = [];
  // A form that has just been read replaces the controls of its empty screen.
  await expect(async () => {
    await control.tap({ trial: true });
    touchPoints[0] = await control.evaluate(spotOn);
    expect(touchPoints[0]).toBeDefined();
  }).toPass({ timeout: 15_000 });
  lastTouch = Math.max(Date.now() / 1000, lastTouch) + 1;
  return async (timestamp) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp });
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp: timestamp + 0.02 });
    await drawn(page);
    await session.detach();
  };
}

/** One tap of a finger. */
export const touch = async (page, control) => (await aimAt(page, control))(lastTouch);

/**
 * Two taps, 0.2 s apart by their own dates. The second comes once `between` is visible, on the same spot of the glass
 * unless it has a control of its own.
 */
export async function doubleTap(page, control, between, secondControl) {
  const tapAt = await aimAt(page, control);
  const timestamp = lastTouch;
  await tapAt(timestamp - 0.2);
  await between.waitFor();
  await (secondControl ? await aimAt(page, secondControl) : tapAt)(timestamp);
}
