import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/shared/ui/ActionButton';
import { RoundButton } from '@/shared/ui/RoundButton';
import { FieldLabel } from '@/shared/ui/TextField';
import { ThemedText } from '@/shared/ui/ThemedText';

import { typedReading } from '../../domain/checkDraft';
import { startAnother } from '../../domain/draft';
import { formatAmounts, headlineOf } from '../../domain/wording';
import { CategoryChip } from '../components/CategoryChip';
import type { PartProps } from './partProps';
import type { FieldProps } from './useReadingForm';

// With the one being typed, a sitting holds one more than these.
const PLACES = ['First', 'Second', 'Third', 'Fourth', 'Fifth'];

/** The pressure readings that Add another has set aside. They are saved with the rest. */
export function EarlierInSitting({ draft, change }: FieldProps): ReactElement[] {
  return draft.others.map((part, place) => {
    const reading = typedReading(part, draft);
    const name = PLACES[place] ?? '';
    return (
      <View
        key={name}
        className="flex-row flex-wrap items-center justify-end gap-x-1 rounded-card bg-inset pl-3"
      >
        <View className="shrink grow flex-row flex-wrap items-baseline gap-x-2 basis-[9rem]">
          <FieldLabel text={name} />
          <ThemedText size="title">{headlineOf(reading, draft.units).figure}</ThemedText>
          {reading.values.pulse !== undefined && (
            <FieldLabel text={`pulse ${reading.values.pulse}`} />
          )}
        </View>
        <CategoryChip reading={reading} />
        <RoundButton
          on="card"
          icon="x"
          label={`Remove the ${name.toLowerCase()} reading`}
          onPress={() =>
            change(({ others }) => ({ others: others.filter((other) => other !== part) }))
          }
        />
      </View>
    );
  });
}

interface Props extends PartProps {
  /** Shows what keeps the typed reading from being set aside, and says whether anything does. */
  refuses: () => boolean;
}

/** The sitting's average so far, and the way to its next reading. */
export function AddAnother({ draft, change, boxes, refuses }: Props): ReactElement {
  const readings = [...draft.others, draft]
    .map((part) => typedReading(part, draft))
    .filter(({ complete }) => complete);
  const average = (key: 'sys' | 'dia'): number =>
    readings.reduce((sum, { values }) => sum + (values[key] ?? 0), 0) / readings.length;

  function addAnother(): void {
    if (refuses()) return;
    change(startAnother);
    boxes.focus('main', 'sys');
  }
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2">
      {readings.length > 1 && (
        <ThemedText role="status" className="shrink grow">
          Average of {readings.length}:{' '}
          <ThemedText weight="strong">
            {formatAmounts('bp', draft.units, average('sys'), average('dia'))}
          </ThemedText>
        </ThemedText>
      )}
      {draft.others.length < PLACES.length && (
        <ActionButton look="quiet" compact icon="plus" label="Add another" onPress={addAnother} />
      )}
    </View>
  );
}
