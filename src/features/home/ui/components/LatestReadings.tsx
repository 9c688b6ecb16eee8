import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { LoggedReading } from '@/features/readings/domain/reading';
import { ReadingRow } from '@/features/readings/ui/components/ReadingRow';
import { Panel } from '@/shared/ui/Panel';

export function LatestReadings({ readings }: { readings: LoggedReading[] }): ReactElement {
  const navigation = useNavigation();
  return (
    <Panel title="Latest readings">
      {readings.map((reading) => (
        <ReadingRow
          key={reading.id}
          reading={reading}
          showsDay
          onPress={() => navigation.navigate('EditReading', { id: reading.id })}
        />
      ))}
    </Panel>
  );
}
