import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { ReadingRow } from '@/features/readings/ui/components/ReadingRow';
import { useClock } from '@/shared/hooks/useClock';
import { CardSlice } from '@/shared/ui/CardSlice';
import { ThemedText } from '@/shared/ui/ThemedText';
import { nameTimeOf } from '@/shared/utils/dateWords';
import { dayOf, type Day } from '@/shared/utils/days';
import { searchWords } from '@/shared/utils/text';

import { dayHeading, type Entry } from '../../domain/entries';
import { Annotations } from './Annotations';

interface Props extends Entry {
  today: Day;
  search: string;
  /** Unset while not selecting. */
  selected: boolean | undefined;
  onOpen: (id: string) => void;
  onToggle: (id: string) => void;
  onTagPress: (tag: string) => void;
}

export const HistoryRow = memo(function HistoryRow(props: Props): ReactElement {
  const { reading, first, last, today, search, selected, onOpen, onToggle, onTagPress } = props;
  const { joinsAbove, joinsBelow, showsTags } = props;
  const tags = showsTags ? reading.tags : [];
  const hasFoods = Boolean(reading.values.foodIds?.length);
  useClock();
  const selecting = selected !== undefined;
  const press = (): void => (selecting ? onToggle : onOpen)(reading.id);
  return (
    <CardSlice first={first} last={last} touchesNext={joinsBelow}>
      {first && (
        <ThemedText role="heading" aria-level={2} size="detail" colour="soft">
          {dayHeading(dayOf(reading.takenAt), today)}
        </ThemedText>
      )}
      <View
        className={`bg-inset ${joinsAbove ? '' : 'rounded-t-card'} ${joinsBelow ? '' : 'rounded-b-card'}`}
      >
        {joinsBelow && !joinsAbove && (
          <ThemedText size="detail" weight="strong" colour="soft" className="px-3 pt-3">
            Together at {nameTimeOf(reading.takenAt)}
          </ThemedText>
        )}
        <ReadingRow
          reading={reading}
          timeShownAbove={joinsAbove || joinsBelow}
          selected={selected}
          onPress={press}
          onLongPress={() => onToggle(reading.id)}
        >
          {(reading.note !== undefined || tags.length > 0 || hasFoods) && (
            <Annotations
              reading={{ ...reading, tags }}
              words={searchWords(search)}
              onPress={press}
              onTagPress={selecting ? undefined : onTagPress}
            />
          )}
        </ReadingRow>
        {selected && (
          <View className="pointer-events-none absolute inset-0 rounded-card border-2 border-link" />
        )}
      </View>
    </CardSlice>
  );
});
