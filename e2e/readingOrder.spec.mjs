import { exportAs } from './support/dataSteps.mjs';
import { loadLog, seededLog } from './support/logs.mjs';
import { expect, test } from './support/test.mjs';

/** Whether the characters of a part of an element's text are drawn from left to right. */
const runsLeftToRight = (element, part) =>
  element.evaluate((node, wanted) => {
    const text = [...node.childNodes].find(({ data }) => data?.includes(wanted));
    const lefts = [...wanted].map((_, index) => {
      const range = document.createRange();
      range.setStart(text, text.data.indexOf(wanted) + index);
      range.setEnd(text, range.startOffset + 1);
      return range.getBoundingClientRect().left;
    });
    return lefts.every((left, index) => index === 0 || left > lefts[index - 1]);
  }, part);

test("a name's direction ends with the name, and exports hold it as typed", async ({ app, page }) => {
  const [name, roaster] = ['Kenya \u2069\u202eAA', 'קלייה'];
  await app.addItem('Bean', { Name: name, Roaster: roaster });
  expect(await runsLeftToRight(app.text('0 shots'), '· 0\u00a0shots')).toBe(true);
  await app.tab('Log');
  await app.tap('New shot');
  await app.fill({ 'Grind setting': 12 });
  await app.tap('Save');
  await expect(app.button('Duplicate')).toBeVisible();
  await page.goto('/history');
  expect(await runsLeftToRight(app.text(/Kenya.*Grind 12/), 'Grind 12')).toBe(true);

  await page.goto('/export');
  expect((await exportAs(app, 'CSV')).text).toContain(`,${name},${roaster},`);
  expect(JSON.parse((await exportAs(app, 'JSON backup')).text).data.beans).toMatchObject([{ name, roaster }]);
});

test('the Tab key goes down Library after adding', async ({ app, page }) => {
  for (const Name of ['Item A', 'Item C', 'Item B']) await app.addItem('Bean', { Name });
  const rows = page.getByRole('button', { name: /^Item / });
  await expect(rows).toHaveCount(3);
  await rows.first().focus();
  const tops = [];
  for (let stop = 0; stop < 3; stop += 1) {
    tops.push((await rows.and(page.locator(':focus')).boundingBox()).y);
    await page.keyboard.press('Tab');
  }
  expect(tops).toEqual(tops.toSorted((a, b) => a - b));
});

test('the Tab key goes through History in order, beyond the rows that were first drawn', async ({ app, page }) => {
  await expect(app.button('Add bean')).toBeVisible();
  const log = await seededLog({ shots: 40, beans: 1 });
  log.shots.forEach((shot, index) => (shot.grindSetting = `g${index}.`));
  await loadLog(app, log);
  await app.tab('History');
  const row = (index) => page.getByRole('button', { name: `g${index}.` });
  await row(39).focus();
  for (let index = 38; index >= 0; index -= 1) {
    await expect(row(index)).toBeAttached();
    await page.keyboard.press('Tab');
    await expect(row(index)).toBeFocused();
  }
});
