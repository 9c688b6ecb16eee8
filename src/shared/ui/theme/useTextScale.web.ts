import { MAX_TEXT_SCALE } from './tokens';

/** A browser's text size is its rem, which is 16 px unless the person has changed it. */
export const useTextScale = (): number =>
  Math.min(parseFloat(getComputedStyle(document.documentElement).fontSize) / 16, MAX_TEXT_SCALE);
