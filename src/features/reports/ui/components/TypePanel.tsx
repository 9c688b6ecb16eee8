import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CATEGORIES } from '@/features/readings/domain/category';
import { KINDS } from '@/features/readings/domain/kinds';
import { summaryFigures } from '@/features/readings/domain/summaryFigures';
import { Badge } from '@/shared/ui/Badge';
import { Figures } from '@/shared/ui/Figures';
import { InsetRow } from '@/shared/ui/InsetRow';
import { Panel } from '@/shared/ui/Panel';

import {
  contextSentence,
  typeSentences,
  type ReportPeriod,
  type TypeReport,
} from '../../domain/report';
import { categoryCounts } from '../../domain/sentences';
import { Sentences } from './Sentences';

interface Props {
  report: TypeReport;
  period: ReportPeriod;
}

export function TypePanel({ report, period }: Props): ReactElement {
  const { type, units, summary, sugar } = report;
  const { lowest, highest } = summaryFigures(type, units, summary);
  const counts = categoryCounts(summary);
  return (
    <Panel title={KINDS[type].label}>
      <Sentences sentences={typeSentences(report, period)} />
      {counts.length > 1 && (
        <View className="flex-row flex-wrap gap-2 py-1">
          {counts.map(({ category, count }) => {
            const { label, tone } = CATEGORIES[category];
            return <Badge key={category} label={`${label}: ${count}`} tone={tone} />;
          })}
        </View>
      )}
      {sugar?.contexts.map((figures) => {
        const { title, sentence } = contextSentence(figures, units, period);
        return <InsetRow key={title} title={title} subtitle={sentence} />;
      })}
      {summary.count > 1 && summary.numbers && (
        <Figures
          figures={[
            { label: 'Lowest', ...lowest },
            { label: 'Highest', ...highest },
          ]}
        />
      )}
    </Panel>
  );
}
