import { readFileSync } from 'node:fs';

import { atRest } from './activity';
import { expect } from './test';

const AXE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');
const GRAVE = ['serious', 'critical'];

/** What axe finds wrong with the page, once that is at rest. `options` are those of `axe.run`. */
export async function axeViolations(page, options = {}) {
  await atRest(page);
  if (await page.evaluate(() => !window.axe)) await page.evaluate(AXE);
  return page.evaluate(async (given) => {
    const { violations } = await window.axe.run({ ...given, resultTypes: ['violations'] });
    return violations.map(({ id, impact, nodes }) => ({
      id,
      impact,
      html: nodes.map(({ html }) => html.slice(0, 200)),
      failureSummary: nodes[0].failureSummary,
    }));
  }, options);
}

/** Text that is cut off or runs past the edge of the screen. */
function findClippedText() {
  const faults = [];
  const scope = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const walker = document.createTreeWalker(scope, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const text = walker.currentNode;
    const holder = text.parentElement;
    if (!text.textContent.trim() || !holder.checkVisibility({ visibilityProperty: true })) continue;
    if (holder.closest('[aria-hidden=true], textarea')) continue;
    const range = document.createRange();
    range.selectNodeContents(text);
    const box = range.getBoundingClientRect();
    for (let frame = holder; frame; frame = frame.parentElement) {
      const { overflowX, textOverflow } = getComputedStyle(frame);
      // What scrolls sideways can be reached, and an ellipsis is on purpose.
      if (['auto', 'scroll'].includes(overflowX) || textOverflow === 'ellipsis') break;
      if (overflowX === 'visible') continue;
      const { left, right } = frame.getBoundingClientRect();
      if (box.left < left - 1 || box.right > right + 1) faults.push(text.textContent);
    }
  }
  for (const input of scope.querySelectorAll('input')) {
    const numeric = /numeric|decimal/.test(input.inputMode);
    if (numeric && input.scrollWidth > input.clientWidth + 1) faults.push(input.ariaLabel);
  }
  return [...new Set(faults)];
}

/** Times without am or pm, in text or in a control's name. A file's cell may be quoted as it is. */
export function findStoredTimes() {
  const labels = [...document.querySelectorAll('[aria-label]')].map((node) => node.ariaLabel);
  const words = [document.body.innerText, ...labels].join('\n').replace(/“.*?”/g, '');
  return words.match(/.*\b\d\d:\d\d\b(?!\s[ap]m).*/g) ?? [];
}

/** Checks what is on screen with axe in light and dark, then at 320 px with 200% text. */
export async function checkAccess(page, name: string) {
  const picture = (variant) =>
    process.env.SCREENSHOTS &&
    page.screenshot({ path: `${process.env.SCREENSHOTS}/${variant}/${name}.png` });

  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    const violations = await axeViolations(page);
    const grave = violations.filter(({ impact }) => GRAVE.includes(impact));
    await picture(colorScheme);
    expect.soft(grave, `${name}, ${colorScheme}`).toEqual([]);
  }

  const size = page.viewportSize();
  const setTextSize = (percent) =>
    page.evaluate((value) => (document.documentElement.style.fontSize = value), percent);
  await page.setViewportSize({ width: 320, height: 844 });
  await setTextSize('200%');
  await atRest(page);
  await picture('large');
  expect.soft(await page.evaluate(findClippedText), `${name}, large text`).toEqual([]);
  await setTextSize('');
  await page.setViewportSize(size);
}
