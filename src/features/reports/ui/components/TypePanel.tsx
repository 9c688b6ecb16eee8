import type { ReactElement } from 'react';
import { View } from 'react-native';

import { figureColumns } from '@/features/charts/domain/figureColumns';
import { isDaily } from '@/features/charts/domain/figureWords';
import { ResultList } from '@/features/charts/ui/components/ResultList';
import { CATEGORIES } from '@/features/readings/domain/category';
import { KINDS } from '@/features/readings/domain/kinds';
import { Badge } from '@/shared/ui/Badge';
import { Figures } from '@/shared/ui/Figures';
import { InsetRow } from '@/shared/ui/InsetRow';
import { Panel } from '@/shared/ui/Panel';
import { withCommas } from '@/shared/utils/numbers';

import { rowSentences, typeSentences, type TypeReport } from '../../domain/report';
import { categoryCounts } from '../../domain/sentences';
import { Sentences } from './Sentences';

function Details({ report }: { report: TypeReport }): ReactElement {
  const { type, all, rows } = report;
  const { lowest, highest } = figureColumns(report);
  const counts = isDaily(type) ? [] : categoryCounts(all.summary);
  return (
    <>
      {counts.length > 1 && (
        <View className="flex-row flex-wrap gap-2 py-1">
          {counts.map(({ category, count }) => {
            const { label, tone } = CATEGORIES[category];
            return <Badge key={category} label={`${label}: ${withCommas(count)}`} tone={tone} />;
          })}
        </View>
      )}
      {/* One time of day alone would only repeat the sentence above. */}
      {(type === 'bp' && rows.length === 1 ? [] : rows).map((row) => (
        <InsetRow key={row.key} title={row.label} subtitle={rowSentences(report, row)} />
      ))}
      {all.summary.count > 1 && all.summary.numbers && (
        <Figures figures={[lowest, highest].map(({ label, of }) => ({ label, ...of(all) }))} />
      )}
    </>
  );
}

export function TypePanel({ report }: { report: TypeReport }): ReactElement {
  const { type, results } = report;
  return (
    <Panel title={KINDS[type].label}>
      <Sentences sentences={typeSentences(report)} />
      {results.length > 0 ? <ResultList figures={report} /> : <Details report={report} />}
    </Panel>
  );
}
