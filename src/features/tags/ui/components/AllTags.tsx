import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { handFilterTo } from '@/features/readings/ui/filter/handedFilter';
import { useTags } from '@/features/readings/ui/filter/useTags';
import { useCurrentDay } from '@/shared/hooks/useClock';
import { CardSlice } from '@/shared/ui/CardSlice';
import { ChoiceGroup, optionsOf } from '@/shared/ui/Choice';
import { EmptyState } from '@/shared/ui/EmptyState';
import { LinkRow } from '@/shared/ui/InsetRow';
import { Loaded } from '@/shared/ui/Loaded';
import { SearchBox } from '@/shared/ui/SearchBox';

import { arrangeTags, describeUse, TAG_ORDERS, type TagOrder } from '../../domain/tagList';
import { CardList } from './CardList';
import { LastChangePanel } from './LastChangePanel';
import { TagSheet } from './TagSheet';

const NO_TAGS =
  'No tags yet. Add one to a reading, such as “ate out”, to find and compare it here.';

/** Each tag with its count and last use. A tap opens its page. */
export function AllTags(): ReactElement {
  const navigation = useNavigation();
  const profile = useOpenProfile();
  const today = useCurrentDay();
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

  const controls = (
    <>
      {tags.length > 0 && <SearchBox label="Search tags" value={search} onChange={setSearch} />}
      {listed.length > 0 ? (
        <ChoiceGroup
          label="Order"
          options={optionsOf(TAG_ORDERS)}
          value={order}
          onChange={setOrder}
        />
      ) : (
        <EmptyState icon="tag" text={tags.length > 0 ? 'No tag matches your search' : NO_TAGS} />
      )}
    </>
  );
  return (
    <>
      <CardList
        data={listed}
        ListHeaderComponent={
          <View className="gap-3 px-5 pb-2 pt-3">
            <LastChangePanel />
            <Loaded query={query}>{() => controls}</Loaded>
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
    </>
  );
}
