import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

// Far enough that a corner and its shadow are cut off.
const OUT_OF_SIGHT = -32;

interface Props {
  first: boolean;
  last: boolean;
  /** Leaves no gap under the item. */
  touchesNext?: boolean;
  children: ReactNode;
}

/** One item of a long list, drawn as its part of a card, so that the list need not draw the rest. */
export function CardSlice({ first, last, touchesNext, children }: Props): ReactElement {
  return (
    <View
      className={`gap-2 overflow-hidden px-9 ${first ? 'pt-5' : 'pt-0'} ${last ? 'pb-6' : touchesNext ? 'pb-0' : 'pb-2'}`}
    >
      <View
        className="absolute inset-x-5 rounded-card bg-card shadow-low"
        style={{ top: first ? 4 : OUT_OF_SIGHT, bottom: last ? 8 : OUT_OF_SIGHT }}
      />
      {children}
    </View>
  );
}
