import AxeBuilder from '@axe-core/playwright';

import { expect } from './test';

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
    await page.waitForTimeout(300);
    await picture(colorScheme);
    const { violations } = await new AxeBuilder({ page }).analyze();
    const grave = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
    expect.soft(grave, `${name}, ${colorScheme}`).toEqual([]);
  }

  const size = page.viewportSize();
  const setTextSize = (percent) =>
    page.evaluate((value) => (document.documentElement.style.fontSize = value), percent);
  await page.setViewportSize({ width: 320, height: 844 });
  await setTextSize('200%');
  await page.waitForTimeout(400);
  await picture('large');
  expect.soft(await page.evaluate(findClippedText), `${name}, large text`).toEqual([]);
  await setTextSize('');
  await page.setViewportSize(size);
}
