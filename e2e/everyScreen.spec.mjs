import { AxeBuilder } from '@axe-core/playwright';

import { findAdvice } from '../testing/advice.js';
import { expect, test } from './support/test.mjs';
import { tour } from './support/tour.mjs';

test.setTimeout(240_000);

async function accessFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

/** What is drawn, and what a screen reader is told. */
const adviceOn = async (page) =>
  findAdvice(
    await page.evaluate(() => {
      const labels = [...document.querySelectorAll('[aria-label], [placeholder]')].map(
        (node) => `${node.ariaLabel} ${node.placeholder}`,
      );
      return [document.title, document.body.innerText, ...labels].join('\n');
    }),
  );

/** Text that sticks out of the screen or of a box that clips it, and controls too small for a thumb. */
const cutOffOn = (page) =>
  page.evaluate(() => {
    const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
    const isShown = (node) => node.checkVisibility({ visibilityProperty: true, opacityProperty: true });
    const faults = [];
    const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    for (let text; (text = texts.nextNode());) {
      if (!text.data.trim() || !isShown(text.parentElement) || text.parentElement.matches('textarea')) continue;
      const range = document.createRange();
      range.selectNode(text);
      const { left, right, top, bottom } = range.getBoundingClientRect();
      // Spaces at the end of a line hang outside it.
      const slack = parseFloat(getComputedStyle(text.parentElement).fontSize) / 3;
      let scrolls = false;
      for (let box = text.parentElement; box; box = box.parentElement) {
        const edge = box.getBoundingClientRect();
        const { overflowY, display } = getComputedStyle(box);
        scrolls ||= overflowY === 'auto';
        if (display === 'inline' || display === 'contents' || edge.height === 0 || box instanceof SVGTextContentElement)
          continue;
        const spills = left < edge.left - slack || right > edge.right + slack;
        const isClipped =
          !scrolls && overflowY === 'hidden' && (top < edge.top - slack || bottom > edge.bottom + slack);
        if (spills || isClipped) {
          faults.push(`cut off: ${text.data.slice(0, 40)}`);
          break;
        }
      }
    }
    for (const control of root.querySelectorAll('[role=button], [role=radio], [role=checkbox], [role=tab]')) {
      const { width, height } = control.getBoundingClientRect();
      if (isShown(control) && Math.min(width, height) < 47.5)
        faults.push(`small: ${control.ariaLabel ?? control.textContent}`);
    }
    return faults;
  });

async function faultsOfTour(app, checks, options) {
  const faults = [];
  await tour(
    app,
    async (name) => {
      for (const check of checks) faults.push(...(await check(app.page)).map((fault) => `${name}: ${fault}`));
    },
    options,
  );
  return faults;
}

test('acceptance check 12: no screen advises, has an access fault, or asks for anything but the app’s own files', async ({
  app,
  context,
  origin,
}) => {
  const requests = [];
  context.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));
  await app.page.reload();
  expect(await faultsOfTour(app, [adviceOn, accessFaults, cutOffOn])).toEqual([]);
  expect(requests).toContainEqual(expect.stringMatching(/\.wasm$/));
  expect(requests.filter((request) => !request.replace('blob:', '').startsWith(`GET ${origin}/`))).toEqual([]);
});

test('in the dark, no screen has an access fault', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  expect(await faultsOfTour(app, [accessFaults])).toEqual([]);
});

test('at 320 px, with 200-character names, nothing is cut off', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  expect(await faultsOfTour(app, [cutOffOn], { longNames: true })).toEqual([]);
});

test('at 320 px, with text at 200%, nothing is cut off', async ({ app, page, context }) => {
  await page.setViewportSize({ width: 320, height: 700 });
  await (await context.newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.reload();
  await expect(app.text('Each shot belongs to')).toHaveCSS('font-size', '32px');
  expect(await faultsOfTour(app, [cutOffOn])).toEqual([]);
});

test('each check notices a planted fault', async ({ app, page }) => {
  await app
    .title('Log')
    .evaluate((title) =>
      title.insertAdjacentHTML(
        'afterend',
        `<p style="width: 20px">Perfect</p><button role="button" aria-label="Grind is too fine"></button><input>`,
      ),
    );
  expect(await adviceOn(page)).toEqual(['Perfect', 'too fine']);
  expect(await cutOffOn(page)).toEqual(['cut off: Perfect', 'small: Grind is too fine']);
  expect(await accessFaults(page)).toEqual(['label: <input>']);
});
