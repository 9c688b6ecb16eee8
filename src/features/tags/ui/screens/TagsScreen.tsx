import { StackActions, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { handFilterTo } from '@/features/readings/ui/filter/handedFilter';
import { useTags } from '@/features/readings/ui/filter/useTags';
import { useCurrentDay } from '@/shared/hooks/useClock';
import { CardSlice } from '@/shared/ui/CardSlice';
import { ChoiceGroup, optionsOf } from '@/shared/ui/Choice';
import { EmptyState } from '@/shared/ui/EmptyState';
import { LinkRow } from '@/shared/ui/InsetRow';
import { ListCell } from '@/shared/ui/ListCell';
import { Loaded } from '@/shared/ui/Loaded';
import { PageHeader } from '@/shared/ui/PageHeader';
import { SearchBox } from '@/shared/ui/SearchBox';

import { arrangeTags, describeUse, TAG_ORDERS, type TagOrder } from '../../domain/tagList';
import { TagSheet } from '../components/TagSheet';

const NO_TAGS =
  'No tags yet. Add one to a reading, such as “ate out”, to find and compare it here.';

export function TagsScreen(): ReactElement {
  const navigation = useNavigation();
  const profile = useOpenProfile();
  const today = useCurrentDay();
  const { bottom } = useSafeAreaInsets();
  const query = useTags();
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState<TagOrder>('uses');
  const [openKey, setOpenKey] = useState<string>();
  const tags = query.data ?? [];
  const listed = arrangeTags(tags, search, order);
  const open = tags.find(({ key }) => key === openKey);

  function showReadings(tag: string): void {
    setOpenKey(undefined);
    handFilterTo('History', profile.id, { tags: { match: 'any', names: [tag] } });
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'History' }));
  }

  return (
    <View className="flex-1 bg-page">
      <PageHeader title="Tags" onBack={navigation.goBack}>
        <SearchBox label="Search tags" value={search} onChange={setSearch} />
      </PageHeader>
      <FlashList
        data={listed}
        CellRendererComponent={ListCell}
        keyExtractor={({ key }) => key}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: bottom + 32 }}
        ListHeaderComponent={
          <View className="px-5 pb-2 pt-3">
            <Loaded query={query}>
              {() =>
                listed.length > 0 ? (
                  <ChoiceGroup
                    label="Order"
                    options={optionsOf(TAG_ORDERS)}
                    value={order}
                    onChange={setOrder}
                  />
                ) : (
                  <EmptyState
                    icon="tag"
                    text={tags.length > 0 ? 'No tag matches your search' : NO_TAGS}
                  />
                )
              }
            </Loaded>
          </View>
        }
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === listed.length - 1}>
            <LinkRow
              title={item.name}
              subtitle={describeUse(item, today)}
              onPress={() => setOpenKey(item.key)}
            />
          </CardSlice>
        )}
      />
      {open && (
        <TagSheet
          tag={open}
          others={tags.filter((tag) => tag !== open)}
          onClose={() => setOpenKey(undefined)}
          onShowReadings={() => showReadings(open.name)}
        />
      )}
    </View>
  );
}
