import { useState, type ReactElement, type ReactNode } from 'react';

import { ActionButton } from '@/shared/ui/ActionButton';
import { Panel } from '@/shared/ui/Panel';
import { countOf } from '@/shared/utils/numbers';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 50;

interface Props<Item> {
  title: string;
  items: readonly Item[];
  /** What one item is called. */
  noun: string;
  children: (item: Item, index: number) => ReactNode;
}

/** The start of a list that may be very long, with a button for more. */
export function ListPanel<Item>(props: Props<Item>): ReactElement | null {
  const { title, items, noun, children } = props;
  const [limit, setLimit] = useState(FIRST_SHOWN);
  const more = Math.min(MORE_SHOWN, items.length - limit);
  if (items.length === 0) return null;
  return (
    <Panel title={title}>
      {items.slice(0, limit).map(children)}
      {more > 0 && (
        <ActionButton
          look="link"
          compact
          label={`Show ${countOf(more, `more ${noun}`)}`}
          onPress={() => setLimit(limit + more)}
        />
      )}
    </Panel>
  );
}
