import { useWindowDimensions } from 'react-native';

import { MAX_TEXT_SCALE } from './tokens';

/** How much the person has enlarged text. For what does not follow by itself, such as a drawing. */
export const useTextScale = (): number => Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
