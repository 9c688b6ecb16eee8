import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListCell } from '@/shared/ui/ListCell';

/** The list that fills the Tags screen under its header. */
export function CardList<Item extends { key: string }>(list: FlashListProps<Item>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <FlashList
      CellRendererComponent={ListCell}
      keyExtractor={({ key }) => key}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: bottom + 32 }}
      {...list}
    />
  );
}
