import type { ReactElement } from 'react';

import { NotedReading } from '@/features/readings/ui/components/NotedReading';
import { Remarks } from '@/shared/ui/Remarks';
import { countOf } from '@/shared/utils/numbers';

import { unlistedResults, type Figures } from '../../domain/figures';

/** A laboratory type's latest results in the period, oldest first. */
export function ResultList({ figures }: { figures: Figures }): ReactElement {
  const unlisted = unlistedResults(figures);
  return (
    <>
      {unlisted > 0 && (
        <Remarks lines={[`History has ${countOf(unlisted, 'earlier result')} from these dates.`]} />
      )}
      {figures.results.map((result) => (
        <NotedReading key={result.id} reading={result} />
      ))}
    </>
  );
}
