import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { ActionButton } from '@/shared/ui/ActionButton';
import { Loaded } from '@/shared/ui/Loaded';
import { ThemedText } from '@/shared/ui/ThemedText';

import type { Selection } from '../../domain/selection';
import { selectedReadings } from '../../infrastructure/selectionQueries';
import { NotedReading } from './NotedReading';

const PAGE = 6;

interface Props {
  selection: Selection;
  /** Runs before a tap on a reading opens Edit, so that a sheet can close. */
  onLeave?: () => void;
}

/** Each page adds the next beneath itself, so that more readings never redraw the earlier ones. */
function ReadingsFrom({ skip, ...props }: Props & { skip: number }): ReactElement {
  const [more, setMore] = useState(false);
  const query = useProfileQuery(
    ['selectedReadings', props.selection, skip],
    async (db, profile) => {
      const page = (from: number, limit: number) =>
        selectedReadings(db, profile, props.selection, { skip: from, limit });
      const readings = await page(skip, PAGE);
      const goesOn = readings.length === PAGE && (await page(skip + PAGE, 1)).length > 0;
      return { readings, goesOn };
    },
  );
  return (
    <Loaded query={query}>
      {({ readings, goesOn }) => (
        <>
          {goesOn && skip === 0 && (
            <ThemedText size="caption" colour="soft">
              Readings with a note or a tag come first.
            </ThemedText>
          )}
          {readings.map((reading) => (
            <NotedReading key={reading.id} reading={reading} onLeave={props.onLeave} />
          ))}
          {goesOn &&
            (more ? (
              <ReadingsFrom {...props} skip={skip + PAGE} />
            ) : (
              <ActionButton look="link" compact label="Show more" onPress={() => setMore(true)} />
            ))}
        </>
      )}
    </Loaded>
  );
}

/** The readings behind a chart's point or a grid's cell, with their notes and tags. */
export function SelectedReadings(props: Props): ReactElement {
  return (
    <View className="gap-2">
      <ReadingsFrom key={JSON.stringify(props.selection)} {...props} skip={0} />
    </View>
  );
}
