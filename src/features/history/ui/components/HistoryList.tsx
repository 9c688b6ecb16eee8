import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { describeFilter } from '@/features/readings/domain/filterWords';
import { narrowedToTag } from '@/features/readings/domain/tagFilter';
import { useCurrentDay } from '@/shared/hooks/useClock';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ListCell } from '@/shared/ui/ListCell';
import { Loaded, Waiting } from '@/shared/ui/Loaded';

import type { Entry } from '../../domain/entries';
import { useFirstRows } from '../useFirstRows';
import type { HistoryFilter } from '../useHistoryFilter';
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

interface Props extends HistoryFilter {
  selected: Selection['ids'];
  onToggle: Selection['toggle'];
}

export function HistoryList({ filter, chosen, choose, selected, onToggle }: Props): ReactElement {
  const navigation = useNavigation();
  const today = useCurrentDay();
  const results = useResults(filter);
  const { entries, complete } = useFirstRows(results.data);
  const list = useRef<FlashListRef<Entry>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [chosen]);

  const open = useCallback(
    (id: string) => navigation.navigate('EditReading', { id }),
    [navigation],
  );
  const filterByTag = useCallback(
    (tag: string) => choose((current) => ({ ...current, tags: narrowedToTag(current.tags, tag) })),
    [choose],
  );

  return (
    <FlashList
      ref={list}
      data={entries}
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
      onEndReached={complete ? results.loadMore : undefined}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      ListHeaderComponent={
        <View className="gap-2 px-5 pb-2 pt-3">
          <HistoryFilters chosen={chosen} choose={choose} />
          <ResultSummary results={results} onClear={() => choose({})} />
        </View>
      }
      ListFooterComponent={<ListEnd results={results} />}
    />
  );
}
