import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';

import { PageHeader } from '@/shared/ui/PageHeader';
import { RoundButton } from '@/shared/ui/RoundButton';
import { SearchBox } from '@/shared/ui/SearchBox';

import { HistoryList } from '../components/HistoryList';
import { SelectionHeader } from '../components/SelectionHeader';
import { useHistoryFilter } from '../useHistoryFilter';
import { useSelection } from '../useSelection';

export function HistoryScreen(): ReactElement {
  const navigation = useNavigation();
  const [filter, setFilter] = useHistoryFilter();
  // A typed letter shows at once; the list follows when there is time.
  const listed = useDeferredValue(filter);
  const selection = useSelection(listed);

  const actions = (
    <>
      <RoundButton
        icon="check-square"
        label="Select readings"
        onPress={() => selection.select([])}
      />
      <RoundButton icon="tag" label="Tags" onPress={() => navigation.navigate('Tags')} />
    </>
  );
  return (
    <View className="flex-1 bg-page">
      {selection.ids ? (
        <SelectionHeader selection={selection} filter={listed} />
      ) : (
        <PageHeader title="History" actions={actions}>
          <SearchBox
            label="Search notes and tags"
            value={filter.text ?? ''}
            onChange={(text) => setFilter((current) => ({ ...current, text: text || undefined }))}
          />
        </PageHeader>
      )}
      <HistoryList
        filter={listed}
        setFilter={setFilter}
        selected={selection.ids}
        onToggle={selection.toggle}
      />
    </View>
  );
}
