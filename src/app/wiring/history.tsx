import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { HistoryScreen } from '@/features/history/ui/screens/HistoryScreen';
import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { handFilterTo } from '@/features/readings/ui/filter/handedFilter';
import { TagsScreen } from '@/features/tags/ui/screens/TagsScreen';

import type { Wiring } from './wiring';

function Tags(): ReactElement {
  const navigation = useNavigation();
  const { id } = useOpenProfile();
  function showReadings(tag: string): void {
    handFilterTo('History', id, { tags: { match: 'any', names: [tag] } });
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'History' }));
  }
  return <TagsScreen onShowReadings={showReadings} />;
}

export const history: Wiring = { screens: { History: HistoryScreen, Tags } };
