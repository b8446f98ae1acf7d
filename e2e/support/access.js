import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Fails on anything that axe rates serious or critical. */
export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const grave = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  expect(grave).toEqual([]);
}

// Runs in the page.
function findLayoutFaults() {
  const WORD = /(?<=^|\s)\p{L}{2,12}(?=$|[\s.,?،؟])/gu;
  const faults = new Set();
  const shown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true], [inert]');
  const range = document.createRange();

  const texts = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const { data, parentElement: element } = texts.currentNode;
    const { textOverflow, webkitLineClamp } = getComputedStyle(element);
    if (!shown(element) || textOverflow === 'ellipsis' || webkitLineClamp !== 'none') continue;
    range.selectNodeContents(texts.currentNode);
    const { left, right } = range.getBoundingClientRect();
    if (left < 0 || right > innerWidth) faults.add(`off the screen: ${data}`);
    for (const { 0: word, index } of data.matchAll(WORD)) {
      range.setStart(texts.currentNode, index);
      range.setEnd(texts.currentNode, index + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) faults.add(`split in two: ${word}`);
    }
  }
  for (const control of document.querySelectorAll('button, input, textarea, [aria-checked], [role=tab]')) {
    if (shown(control) && Math.min(control.offsetWidth, control.offsetHeight) < 44) {
      faults.add(`too small: ${control.ariaLabel}`);
    }
  }
  const ruler = document.createElement('canvas').getContext('2d');
  for (const box of document.querySelectorAll('textarea:placeholder-shown')) {
    const { font, paddingLeft } = getComputedStyle(box);
    ruler.font = font;
    const tooWide = (word) => ruler.measureText(word).width > box.clientWidth - 2 * parseFloat(paddingLeft);
    if (shown(box) && box.placeholder.split(' ').some(tooWide)) faults.add(`split in two: ${box.placeholder}`);
  }
  return [...faults];
}

/** Fails on text that leaves the screen, a word that is split across lines, or a target too small for a thumb. */
export const expectLegible = (page) => expect.poll(() => page.evaluate(findLayoutFaults)).toEqual([]);
