/** Resolves once the page has drawn two more frames. */
export const drawn = (page) =>
  page.evaluate(() => new Promise(requestAnimationFrame).then(() => new Promise(requestAnimationFrame)));

/** The time of the last touch. Each double tap is dated well after it, so that none needs a wait. */
let lastTouch = 0;

/** Two taps on one spot of the glass, 0.2 s apart by their own dates. The second comes once `between` is visible. */
export async function doubleTap(page, control, between) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const session = await page.context().newCDPSession(page);
  const touchPoints = [{ x: x + width * 0.75, y: y + height / 2 }];
  async function tapAt(timestamp) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp });
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp: timestamp + 0.02 });
    await drawn(page);
  }
  lastTouch = Math.max(Date.now() / 1000, lastTouch) + 1;
  await tapAt(lastTouch - 0.2);
  await between.waitFor();
  await tapAt(lastTouch);
}
