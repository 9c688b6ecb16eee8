import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import type { LoggedReading } from '@/features/readings/domain/reading';
import { describeValue, detailsOf } from '@/features/readings/domain/wording';
import { NotedReading } from '@/features/sugar/ui/components/NotedReading';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { ActionButton } from '@/shared/ui/ActionButton';
import { RoundButton } from '@/shared/ui/RoundButton';
import { nameMoment } from '@/shared/utils/dateWords';

import { Plot } from './Plot';

function PickedReading({ reading }: { reading: LoggedReading }): ReactElement {
  const profile = useOpenProfile();
  const when = nameMoment(reading.takenAt);
  useAnnouncement(
    [describeValue(reading, profile), ...detailsOf(reading, profile), when].join(', '),
  );
  return <NotedReading reading={reading} />;
}

type Props = Omit<ComponentProps<typeof Plot>, 'picked' | 'onPick'>;

/** A plot whose points can be tapped, or walked through with buttons, to read each in words. */
export function PickablePlot(plot: Props): ReactElement {
  const navigation = useNavigation();
  const [pickedId, setPickedId] = useState<string>();
  const { points } = plot.series;
  const index = points.findIndex(({ reading }) => reading.id === pickedId);
  const picked = points[index];
  const pickAt = (at: number): void =>
    setPickedId(points[(at + points.length) % points.length]?.reading.id);

  return (
    <>
      <Plot {...plot} picked={picked} onPick={({ reading }) => setPickedId(reading.id)} />
      {/* The buttons stay in one place and never disable, so a thumb or the focus can rest on them. */}
      <View className="-mx-3 -my-2 flex-row items-center">
        <RoundButton
          on="card"
          icon="arrow-left"
          label="Previous point"
          onPress={() => pickAt(Math.max(index, 0) - 1)}
        />
        <View className="flex-1 items-center">
          {picked ? (
            <ActionButton
              look="link"
              compact
              icon="edit-2"
              label="Edit"
              onPress={() => navigation.navigate('EditReading', { id: picked.reading.id })}
            />
          ) : (
            <ActionButton
              look="link"
              compact
              label="Read point by point"
              onPress={() => pickAt(-1)}
            />
          )}
        </View>
        <RoundButton
          on="card"
          icon="arrow-right"
          label="Next point"
          onPress={() => pickAt(index + 1)}
        />
      </View>
      <View role="status" className={picked ? 'mb-0' : '-mb-2'}>
        {picked && <PickedReading reading={picked.reading} />}
      </View>
    </>
  );
}
