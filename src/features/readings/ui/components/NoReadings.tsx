import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionButton } from '@/shared/ui/ActionButton';
import { EmptyState } from '@/shared/ui/EmptyState';

import type { ReadingFilter } from '../../domain/filter';
import type { ReadingType } from '../../domain/reading';

/** Stands in for an empty table of days. */
export function NoReadings({
  type,
  filter: { tags, to },
}: {
  type: ReadingType;
  filter: ReadingFilter;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="grid"
      text={tags ? 'No readings on these dates match your tags' : 'No readings on these dates'}
    >
      <ActionButton
        look="quiet"
        compact
        label="Add a reading"
        onPress={() => navigation.navigate('AddReading', { type, day: to })}
      />
    </EmptyState>
  );
}
