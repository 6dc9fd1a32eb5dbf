// What is checked on every screen. Each check lists the faults of the page as it is now.
import { AxeBuilder } from '@axe-core/playwright';

import { findAdvice } from '../../testing/advice.js';

export async function accessFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

/** What is drawn, and what a screen reader is told. */
export const textOn = (page) =>
  page.evaluate(() => {
    const labels = [...document.querySelectorAll('[aria-label], [placeholder]')].flatMap((node) => [
      node.ariaLabel,
      node.placeholder,
    ]);
    return [document.title, document.body.innerText, ...labels].join('\n');
  });

export const adviceOn = async (page) => findAdvice(await textOn(page));

/** Text that sticks out of the screen or of a box that clips it, and controls too small for a thumb. */
export const cutOffOn = (page) =>
  page.evaluate(() => {
    const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
    const isShown = (node) => node.checkVisibility({ visibilityProperty: true, opacityProperty: true });
    const faults = [];
    const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    for (let text; (text = texts.nextNode());) {
      if (!text.data.trim() || !isShown(text.parentElement) || text.parentElement.matches('textarea')) continue;
      const range = document.createRange();
      range.selectNode(text);
      // A note in a list ends in an ellipsis by design, so it is the line that has to fit.
      const noteLine = text.parentElement.closest('[data-testid=note-line]');
      const { left, right, top, bottom } = (noteLine ?? range).getBoundingClientRect();
      // Spaces at the end of a line hang outside it.
      const slack = parseFloat(getComputedStyle(text.parentElement).fontSize) / 3;
      const hanging = /\s/.test(text.data) ? slack : 0.5;
      let scrolls = false;
      for (let box = text.parentElement; box; box = box.parentElement) {
        const edge = box.getBoundingClientRect();
        const { overflowY, display } = getComputedStyle(box);
        scrolls ||= overflowY === 'auto';
        if (display === 'inline' || display === 'contents' || edge.height === 0 || box instanceof SVGTextContentElement)
          continue;
        const spills = left < edge.left - hanging || right > edge.right + hanging;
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

/** Figures, with their units, and words that are drawn on two lines. A file’s name may be. */
export const brokenOn = (page) =>
  page.evaluate(() => {
    const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
    const faults = [];
    const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    for (let text; (text = texts.nextNode());) {
      const box = text.parentElement;
      if (
        !box.checkVisibility({ visibilityProperty: true }) ||
        box.matches('textarea') ||
        /monospace/.test(getComputedStyle(box).fontFamily)
      )
        continue;
      for (const { 0: word, index } of text.data.matchAll(
        /(?<![\w\p{sc=Latin}.-])(\d[\d.,:]{0,8}(\s(g|s|°[CF]|%))?|\p{sc=Latin}{2,30})(?![\w\p{sc=Latin}-]|\.[a-z])/giu,
      )) {
        const range = document.createRange();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        const tops = [...range.getClientRects()].filter(({ width }) => width > 0).map(({ top }) => top);
        if (Math.max(...tops) - Math.min(...tops) > 4) faults.push(`broken: ${word}`);
      }
    }
    return faults;
  });

/** Controls that lie off the screen with no way to scroll to them, or under something else. */
export const outOfReachOn = (page) =>
  page.evaluate(() => {
    const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
    const controls = root.querySelectorAll('[role=button], [role=radio], [role=checkbox], [role=tab], input, textarea');
    return [...controls].flatMap((control) => {
      if (
        !control.checkVisibility({ visibilityProperty: true, opacityProperty: true }) ||
        control.matches('[data-testid=modal-backdrop], :disabled, [aria-disabled=true]')
      )
        return [];
      const { left, top, width, height } = control.getBoundingClientRect();
      const [x, y] = [left + width / 2, top + height / 2];
      for (let box = control.parentElement; box; box = box.parentElement) {
        const edge = box.getBoundingClientRect();
        const scrolls = getComputedStyle(box).overflowY === 'auto' && edge.height >= 48;
        if (scrolls && (y <= edge.top + 1 || y >= edge.bottom - 1)) return [];
      }
      const hit = document.elementFromPoint(x, y);
      // A toast passes, and a table's head is pinned over the rows that scroll under it.
      const isReached = control.contains(hit) || hit?.closest('[aria-live=polite], [aria-hidden=true]');
      return isReached ? [] : `out of reach: ${control.ariaLabel ?? control.textContent.slice(0, 40)}`;
    });
  });
