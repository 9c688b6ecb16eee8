import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import type { ReadingFilter } from '@/features/readings/domain/filter';
import { describeFilter } from '@/features/readings/domain/filterWords';
import { useCurrentDay } from '@/shared/hooks/useClock';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ListCell } from '@/shared/ui/ListCell';
import { Loaded, Waiting } from '@/shared/ui/Loaded';

import { narrowedToTag, type Entry } from '../../domain/entries';
import type { SetFilter } from '../useHistoryFilter';
import { useResults, type Results } from '../useResults';
import type { Selection } from '../useSelection';
import { HistoryFilters } from './HistoryFilters';
import { HistoryRow } from './HistoryRow';
import { ResultSummary } from './ResultSummary';

// The list would otherwise hold the old rows in place and put a new reading above the screen.
const FOLLOW_THE_TOP = { disabled: true };

function ListEnd({ results }: { results: Results }): ReactElement {
  const nothing =
    describeFilter(results.filter).length > 0 ? (
      <EmptyState icon="search" text="No readings match. Try fewer words or filters." />
    ) : (
      <EmptyState icon="list" text="No readings yet – tap + to add your first" />
    );
  return (
    <View className="px-5 pb-8">
      <Loaded query={results}>
        {(entries) => (entries.length === 0 ? nothing : results.hasMore && <Waiting />)}
      </Loaded>
    </View>
  );
}

interface Props {
  filter: ReadingFilter;
  setFilter: SetFilter;
  selected: Selection['ids'];
  onToggle: Selection['toggle'];
}

export function HistoryList({ filter, setFilter, selected, onToggle }: Props): ReactElement {
  const navigation = useNavigation();
  const today = useCurrentDay();
  const results = useResults(filter);
  const list = useRef<FlashListRef<Entry>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);

  const open = useCallback(
    (id: string) => navigation.navigate('EditReading', { id }),
    [navigation],
  );
  const filterByTag = useCallback(
    (tag: string) => setFilter((current) => narrowedToTag(current, tag)),
    [setFilter],
  );

  return (
    <FlashList
      ref={list}
      data={results.data}
      CellRendererComponent={ListCell}
      keyExtractor={({ reading }) => reading.id}
      renderItem={({ item }) => (
        <HistoryRow
          {...item}
          today={today}
          search={results.filter.text ?? ''}
          selected={selected?.has(item.reading.id)}
          onOpen={open}
          onToggle={onToggle}
          onTagPress={filterByTag}
        />
      )}
      onEndReached={results.loadMore}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      ListHeaderComponent={
        <View className="gap-2 px-5 pb-2 pt-3">
          <HistoryFilters filter={filter} setFilter={setFilter} />
          <ResultSummary results={results} onClear={() => setFilter({})} />
        </View>
      }
      ListFooterComponent={<ListEnd results={results} />}
    />
  );
}
