import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { confirm } from '@/shared/ui/confirm';
import { DateTimeField } from '@/shared/ui/DateTimeField';
import { Problem } from '@/shared/ui/Notice';
import { Panel } from '@/shared/ui/Panel';
import { ThemedText } from '@/shared/ui/ThemedText';
import { clockOf, dayOf, localInstant, toZonedTime } from '@/shared/utils/days';
import { countOf } from '@/shared/utils/numbers';

import { discardHeld, saveHeld } from '../../application/answers';
import type { Intake } from '../../application/saveOrHold';
import type { Meter } from '../../domain/meter';
import type { Doubt, MeterRecord } from '../../domain/meterRecord';
import { HeldRecord } from './HeldRecord';

const DOUBTS: Record<Doubt, string> = {
  noClock: 'gave this reading no time',
  future: 'dated this reading in the future',
  longAgo: 'dated this reading years ago',
};

interface Props {
  meter: Meter;
  /** The one being asked about. */
  record: MeterRecord;
  /** All that wait for a time, that one included. */
  waiting: MeterRecord[];
  onAnswered: (intake: Intake) => void;
}

export function TimeQuestionPanel({ meter, record, waiting, onAnswered }: Props): ReactElement {
  const db = useDb();
  const { id } = useOpenProfile();
  const [day, setDay] = useState(dayOf(record.takenAt));
  const [clock, setClock] = useState(clockOf(record.takenAt));
  const old = waiting.filter(({ doubt }) => doubt === 'longAgo');

  const save = useAction(async (records: MeterRecord[]) =>
    onAnswered(await saveHeld(db, id, meter.id, records)),
  );
  const discard = useAction(async (records: MeterRecord[]) => {
    const agreed = await confirm({
      title: `Discard ${countOf(records.length, 'reading')}?`,
      message: 'What you discard is not saved in the logbook.',
      action: 'Discard',
      destructive: true,
    });
    if (agreed) await discardHeld(db, id, meter.id, records);
  });

  return (
    <Panel title="When was this taken?">
      <ThemedText size="detail" colour="soft">
        {meter.name} {DOUBTS[record.doubt ?? 'noClock']}. Check the meter’s clock.
        {waiting.length > 1 && ` ${countOf(waiting.length, 'reading')} need a time.`}
      </ThemedText>
      <HeldRecord record={record} />
      <View className="flex-row flex-wrap gap-2">
        <DateTimeField label="Date" mode="date" value={day} onChange={setDay} />
        <DateTimeField label="Time" mode="time" value={clock} onChange={setClock} />
      </View>
      <Problem text={save.problem ?? discard.problem} />
      <ActionButton
        compact
        label="Save"
        onPress={() => save.run([{ ...record, takenAt: toZonedTime(localInstant(day, clock)) }])}
      />
      {old.length > 1 && (
        <ActionButton
          compact
          look="quiet"
          label={`Keep the dates of ${countOf(old.length, 'old reading')}`}
          onPress={() => save.run(old)}
        />
      )}
      <View className="flex-row flex-wrap justify-around gap-x-2">
        <ActionButton
          compact
          look="link"
          label="Discard this one"
          onPress={() => discard.run([record])}
        />
        {waiting.length > 1 && (
          <ActionButton
            compact
            look="link"
            label="Discard all"
            onPress={() => discard.run(waiting)}
          />
        )}
      </View>
    </Panel>
  );
}
