import { memo, type ReactElement } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { READING_TYPES, type ReadingEntry } from '@/features/readings/domain/reading';
import { KINDS } from '@/features/readings/domain/kinds';
import { describeValue, detailsOf } from '@/features/readings/domain/wording';
import { CategoryChip } from '@/features/readings/ui/components/CategoryChip';
import { useClock } from '@/shared/hooks/useClock';
import { InsetRow } from '@/shared/ui/InsetRow';
import { Notice } from '@/shared/ui/Notice';
import { Panel } from '@/shared/ui/Panel';
import { ThemedText } from '@/shared/ui/ThemedText';
import { formatDay, nameDayRange, nameMoment, nameTime } from '@/shared/utils/dateWords';
import { countOf } from '@/shared/utils/numbers';

import { daysSpanned } from '../../application/planImport';
import type { Findings } from '../../application/previewImport';
import type { Asked } from '../../domain/questions';
import { ListPanel } from './ListPanel';

interface Props {
  findings: Findings;
  columns: readonly Asked[];
}

const readings = (count: number): string => countOf(count, 'reading');

/** Everything that is not imported, with its cause. */
function leftOutLines({ columns, findings }: Props): string[] {
  const { alreadyThere, deletedEarlier, skipped, unreadable } = findings;
  const names = columns.filter(({ answer }) => answer === 'leftOut').map(({ title }) => title);
  return [
    `${countOf(unreadable.length, 'row')} with a problem. You can correct the file and import it again`,
    `${readings(alreadyThere)} already in the logbook`,
    `${readings(deletedEarlier)} that you deleted earlier`,
    ...[...skipped].map(([cause, count]) => `${countOf(count, 'entry', 'entries')} ${cause}`),
    `${countOf(names.length, 'column')}: ${names.join('; ')}`,
  ].filter((line) => !line.startsWith('0'));
}

function Summary(props: Props): ReactElement {
  const { name } = useOpenProfile();
  const { toAdd, toReplace } = props.findings;
  const days = daysSpanned(toAdd);
  const timeless = toAdd.filter(({ usualClock }) => usualClock).length;
  const usual = `${nameTime('07:00')} for fasting, or ${nameTime('12:00')} when nothing is known`;
  const leftOut = leftOutLines(props);
  const counts = new Map(READING_TYPES.map((type) => [type, 0]));
  for (const { entry } of toAdd) counts.set(entry.type, (counts.get(entry.type) ?? 0) + 1);
  const byType = [...counts].flatMap(([type, n]) =>
    n ? `${KINDS[type].label}: ${readings(n)}` : [],
  );
  return (
    <Panel title={days ? countOf(toAdd.length, 'new reading') : 'Nothing new to import'}>
      {days && (
        <InsetRow
          icon="plus"
          title={byType.join('\n')}
          subtitle={nameDayRange(days.from, days.to)}
        />
      )}
      {leftOut.length > 0 && (
        <InsetRow icon="minus" tone="grey" title="Left out" subtitle={leftOut.join('\n')} />
      )}
      {toReplace.length > 0 && <Notice text={`This replaces ${readings(toReplace.length)}.`} />}
      {timeless > 0 && (
        <Notice
          icon="clock"
          text={`The file gives no time for ${readings(timeless)}. The app fills in a usual time, such as ${usual}.`}
        />
      )}
      {days && (
        <ThemedText size="detail">{`Tap Import to save them in ${name}’s logbook.`}</ThemedText>
      )}
    </Panel>
  );
}

function EntryRow({ entry }: { entry: ReadingEntry }): ReactElement {
  const profile = useOpenProfile();
  const { type, takenAt, note, tags } = entry;
  const details = [KINDS[type].label, ...detailsOf(entry, profile)].join(' · ');
  const lines = [
    details,
    nameMoment(takenAt, formatDay),
    note,
    tags[0] && `Tags: ${tags.join(' · ')}`,
  ];
  return (
    <InsetRow
      title={describeValue(entry, profile)}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={<CategoryChip reading={entry} />}
    />
  );
}

/** What a file adds, and what it does not. Counting takes too long to repeat as progress is drawn. */
export const FindingsPanels = memo(function FindingsPanels(props: Props): ReactElement {
  useClock();
  const { toAdd, unreadable } = props.findings;
  return (
    <>
      <Summary {...props} />
      <ListPanel title="Rows with a problem" items={unreadable} noun="row">
        {({ line, cause }) => (
          <InsetRow
            key={line}
            icon="alert-circle"
            tone="red"
            title={`Line ${line}`}
            subtitle={cause}
          />
        )}
      </ListPanel>
      <ListPanel title="As they will be saved" items={toAdd} noun="reading">
        {({ id, entry }) => <EntryRow key={id} entry={entry} />}
      </ListPanel>
    </>
  );
});
