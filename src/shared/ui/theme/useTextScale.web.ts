import { useState } from 'react';

import { MAX_TEXT_SCALE } from './tokens';

/** A browser's text size is its rem, which is 16 px unless the person has changed it. */
const measure = (): number =>
  Math.min(parseFloat(getComputedStyle(document.documentElement).fontSize) / 16, MAX_TEXT_SCALE);

// Measuring makes the browser work out its styles, so it is not done on each render.
export const useTextScale = (): number => useState(measure)[0];
