import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { DayRange } from '@/features/readings/domain/period';
import { ActionButton } from '@/shared/ui/ActionButton';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Panel } from '@/shared/ui/Panel';

import type { Report } from '../../application/loadReport';
import { TagsPanel } from './TagsPanel';
import { TypePanel } from './TypePanel';

interface Props {
  report: Report;
  range: DayRange;
  filtered: boolean;
}

export function ReadingPanels({ report, range, filtered }: Props): ReactElement {
  const navigation = useNavigation();
  if (report.types.length === 0) {
    return (
      <Panel>
        <EmptyState
          icon="file-text"
          text={
            filtered
              ? 'No readings on these dates match the tags. Change the tags or the dates.'
              : 'There are no readings on these dates. Add one, or choose other dates.'
          }
        >
          {!filtered && (
            <ActionButton label="Add reading" onPress={() => navigation.navigate('AddReading')} />
          )}
        </EmptyState>
      </Panel>
    );
  }
  return (
    <>
      {report.types.map((ofType) => (
        <TypePanel key={ofType.type} report={ofType} />
      ))}
      <TagsPanel report={report} range={range} />
    </>
  );
}
