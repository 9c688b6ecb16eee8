import { create } from 'zustand';

import { MAX_TEXT_SCALE } from './tokens';

// A browser's text size is its rem, which is 16 px unless the person has changed it.
const scaleOf = (rem: number): number => Math.min(rem / 16, MAX_TEXT_SCALE);

export const useTextScale = create<number>((set) => {
  const ruler = document.createElement('div');
  ruler.style.cssText = 'position: fixed; width: 1rem';
  document.body.append(ruler);
  new ResizeObserver(() => set(scaleOf(ruler.offsetWidth))).observe(ruler);
  return scaleOf(parseFloat(getComputedStyle(document.documentElement).fontSize));
});
