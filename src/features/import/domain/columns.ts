import { withoutUnits } from './cells/sugarCell';
import type { Column } from './sheet';
import { plainWords } from './words/phrases';

export const most = <Item>(samples: readonly Item[], holds: (item: Item) => unknown): boolean =>
  samples.length > 0 && samples.filter(holds).length * 2 >= samples.length;

export const wordsOf = ({ heading }: Column): string => plainWords(withoutUnits(heading));
