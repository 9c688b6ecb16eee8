import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import type { TagFilter } from '@/features/readings/domain/filter';
import type { DayRange } from '@/features/readings/domain/period';
import { ActionButton } from '@/shared/ui/ActionButton';
import { ChoiceGroup } from '@/shared/ui/Choice';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Loaded } from '@/shared/ui/Loaded';
import { formatDay } from '@/shared/utils/dateWords';
import type { Day } from '@/shared/utils/days';

import { loadLogbookGrid } from '../../application/loadLogbookGrid';
import { gridPages } from '../../domain/gridPages';
import { GridTable } from './GridTable';

/** The grid that clinics ask for. A year is shown a month at a time. */
export function Logbook({ range, tags }: { range: DayRange; tags?: TagFilter }): ReactElement {
  const navigation = useNavigation();
  const [wanted, setWanted] = useState<Day>();
  const pages = gridPages(range);
  const page = pages.find(({ from }) => from === wanted) ?? pages[0];
  const query = useProfileQuery(['logbookGrid', page, tags], (db, profile) =>
    loadLogbookGrid(db, profile, { ...page, tags }),
  );
  return (
    <>
      {pages.length > 1 && (
        <View className="mx-1">
          <ChoiceGroup
            scrolls
            label="Month shown"
            options={pages.map(({ from }) => ({ value: from, label: formatDay(from, 'MMM YYYY') }))}
            value={page.from}
            onChange={setWanted}
          />
        </View>
      )}
      <Loaded query={query}>
        {(grid) =>
          grid.columns.length > 0 ? (
            <GridTable grid={grid} />
          ) : (
            <EmptyState
              icon="grid"
              text={
                tags
                  ? 'No readings in these dates match your tags'
                  : 'No sugar readings in these dates'
              }
            >
              <ActionButton
                look="quiet"
                compact
                label="Log a reading"
                onPress={() => navigation.navigate('AddReading', { type: 'glucose', day: page.to })}
              />
            </EmptyState>
          )
        }
      </Loaded>
    </>
  );
}
