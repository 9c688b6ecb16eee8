import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PageHeader } from '@/shared/ui/PageHeader';
import { RoundButton } from '@/shared/ui/RoundButton';
import { SearchBox } from '@/shared/ui/SearchBox';

import { HistoryList } from '../components/HistoryList';
import { SelectionHeader } from '../components/SelectionHeader';
import { useFrames } from '../useFirstRows';
import { useHistoryFilter } from '../useHistoryFilter';
import { useSelection } from '../useSelection';

export function HistoryScreen(): ReactElement {
  const navigation = useNavigation();
  // Not to be deferred: FlashList changes its own state while rendering, and crashes after a
  // render that React throws away.
  const narrowing = useHistoryFilter();
  const { filter, choose } = narrowing;
  const selection = useSelection(filter);
  const headerDrawn = useFrames(1) === 1;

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
        <SelectionHeader selection={selection} filter={filter} />
      ) : (
        <PageHeader title="History" actions={actions}>
          <SearchBox
            label="Search notes and tags"
            value={filter.text ?? ''}
            onChange={(text) => choose((current) => ({ ...current, text: text || undefined }))}
          />
        </PageHeader>
      )}
      {headerDrawn && (
        <HistoryList {...narrowing} selected={selection.ids} onToggle={selection.toggle} />
      )}
    </View>
  );
}
