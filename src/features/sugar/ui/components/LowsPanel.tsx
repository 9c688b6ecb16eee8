import { useState, type ReactElement } from 'react';

import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import type { ReadingFilter } from '@/features/readings/domain/filter';
import type { LoggedReading } from '@/features/readings/domain/reading';
import { NotedReading } from '@/features/readings/ui/components/NotedReading';
import { ActionButton } from '@/shared/ui/ActionButton';
import { Loaded } from '@/shared/ui/Loaded';
import { Panel } from '@/shared/ui/Panel';
import { countOf } from '@/shared/utils/numbers';

import { latestLows } from '../../infrastructure/sugarQueries';

const MORE_LOWS = 20;

const rowsOf = (lows: readonly LoggedReading[]): ReactElement[] =>
  lows.map((reading) => <NotedReading key={reading.id} reading={reading} />);

function EarlierLows({
  filter,
  skip,
  limit,
}: {
  filter: ReadingFilter;
  skip: number;
  limit: number;
}): ReactElement {
  const query = useProfileQuery(['lows', filter, limit], (db, profile) =>
    latestLows(db, profile, filter, limit),
  );
  return <Loaded query={query}>{(lows) => rowsOf(lows.slice(skip))}</Loaded>;
}

interface Props {
  filter: ReadingFilter;
  latest: readonly LoggedReading[];
  count: number;
}

export function LowsPanel({ filter, latest, count }: Props): ReactElement | null {
  const [more, setMore] = useState(0);
  if (count === 0) return null;
  const limit = latest.length + more;
  return (
    <Panel title={countOf(count, 'low reading')}>
      {rowsOf(latest)}
      {more > 0 && <EarlierLows filter={filter} skip={latest.length} limit={limit} />}
      {limit < count && (
        <ActionButton
          look="link"
          compact
          label="Show earlier low readings"
          onPress={() => setMore(more + MORE_LOWS)}
        />
      )}
    </Panel>
  );
}
