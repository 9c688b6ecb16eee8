import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import type { ReadingEntry } from '@/features/readings/domain/reading';
import { KINDS } from '@/features/readings/domain/kinds';
import { describeValue, detailsOf } from '@/features/readings/domain/wording';
import { CategoryChip } from '@/features/readings/ui/components/CategoryChip';
import { InsetRow } from '@/shared/ui/InsetRow';
import { Notice } from '@/shared/ui/Notice';
import { Panel } from '@/shared/ui/Panel';
import { ThemedText } from '@/shared/ui/ThemedText';
import { formatDay, nameDayRange, nameMoment, nameTime } from '@/shared/utils/dateWords';
import { countOf } from '@/shared/utils/numbers';

import type { Findings } from '../../application/previewImport';
import { NOT_SUGAR, type NotSugar } from '../../domain/cells/contextCell';
import { ShortList } from './ShortList';

function Count({ label, count }: { label: string; count: number }): ReactElement {
  const figure = countOf(count, '', '').trim();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${figure}`}
      className="grow rounded-card bg-inset px-3 py-2 basis-[7rem]"
    >
      <ThemedText size="headline" colour={count > 0 ? 'ink' : 'soft'}>
        {figure}
      </ThemedText>
      <ThemedText size="detail" colour="soft">
        {label}
      </ThemedText>
    </View>
  );
}

export function CountsPanel({ findings }: { findings: Findings }): ReactElement {
  const { fresh, days, alreadyThere, unreadable, timesAssumed, datesFromAbove } = findings;
  const { moved, unsure } = findings.halvesOfDay;
  const notSugar = Object.entries(findings.notSugar) as [NotSugar, number][];
  const reasons = notSugar.map(([why, count]) => `${NOT_SUGAR[why]} (${countOf(count, 'row')})`);
  return (
    <Panel title="What is in the file">
      <View className="flex-row flex-wrap gap-2">
        <Count label="New" count={fresh.length} />
        <Count label="Already there" count={alreadyThere} />
        <Count label="Not sugar" count={notSugar.reduce((sum, [, count]) => sum + count, 0)} />
        <Count label="Unreadable" count={unreadable.length} />
      </View>
      <ThemedText size="detail" colour="soft">
        {days
          ? `New readings: ${nameDayRange(days.from, days.to)}.`
          : 'There is nothing new to import.'}
        {reasons.length > 0 && ` Not sugar: ${reasons.join(', ')}.`}
      </ThemedText>
      {timesAssumed > 0 && (
        <Notice
          tone="yellow"
          icon="clock"
          text={`The file gives no time for ${countOf(timesAssumed, 'reading')}. A usual time is used, such as ${nameTime('07:00')} for fasting, or else ${nameTime('12:00')}.`}
        />
      )}
      {moved > 0 && (
        <Notice
          tone="yellow"
          icon="clock"
          text={`The file gives no AM or PM. The context sets it for ${countOf(moved, 'reading')}, so 2:30 after lunch is ${nameTime('14:30')}.${
            unsure > 0
              ? ` Nothing says which for ${countOf(unsure, 'other reading')}, so 7:30 stays ${nameTime('07:30')}. If that is wrong, add AM or PM to every time before you import.`
              : ''
          }`}
        />
      )}
      {datesFromAbove > 0 && (
        <Notice
          tone="yellow"
          icon="calendar"
          text={`The file gives no date for ${countOf(datesFromAbove, 'reading')}. The date from the row above is used.`}
        />
      )}
    </Panel>
  );
}

function EntryRow({ entry }: { entry: ReadingEntry }): ReactElement {
  const profile = useOpenProfile();
  const { type, takenAt, note, tags } = entry;
  const when = nameMoment(takenAt, formatDay);
  const details = [
    ...(type === 'glucose' ? [] : [KINDS[type].label]),
    ...detailsOf(entry, profile),
  ];
  return (
    <InsetRow
      title={describeValue(entry, profile)}
      subtitle={[when, details.join(' · ')].filter(Boolean).join('\n')}
      trailing={<CategoryChip reading={entry} />}
    >
      {note ? (
        <ThemedText size="detail" numberOfLines={3}>
          {note}
        </ThemedText>
      ) : null}
      {tags.length > 0 && (
        <ThemedText size="detail" colour="link">{`Tags: ${tags.join(' · ')}`}</ThemedText>
      )}
    </InsetRow>
  );
}

export function FirstReadings({ fresh }: Pick<Findings, 'fresh'>): ReactElement | null {
  if (fresh.length === 0) return null;
  return (
    <Panel title="As they will be saved">
      <ShortList items={fresh} noun="reading">
        {(entry, index) => <EntryRow key={index} entry={entry} />}
      </ShortList>
    </Panel>
  );
}

export function UnreadableRows({ unreadable }: Pick<Findings, 'unreadable'>): ReactElement | null {
  if (unreadable.length === 0) return null;
  return (
    <Panel title="Unreadable rows">
      <ThemedText size="detail" colour="soft">
        These are left out. You can correct the file and import it again: nothing is added twice.
      </ThemedText>
      <ShortList items={unreadable} noun="row">
        {({ line, cause }) => (
          <InsetRow
            key={line}
            icon="alert-circle"
            tone="red"
            title={`Line ${line}`}
            subtitle={cause}
          />
        )}
      </ShortList>
    </Panel>
  );
}
