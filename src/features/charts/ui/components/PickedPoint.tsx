import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SelectedReadings } from '@/features/readings/ui/components/SelectedReadings';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { ActionButton } from '@/shared/ui/ActionButton';
import { RoundButton } from '@/shared/ui/RoundButton';
import { ThemedText } from '@/shared/ui/ThemedText';

import type { Lane, Point, TimeAxis } from '../../domain/lane';
import { describePoint, selectPoint } from '../../domain/laneWords';

interface Props {
  lane: Lane;
  axis: TimeAxis;
  point: Point;
  onStep: (steps: number) => void;
  onClose: () => void;
}

/** A point in words, with its readings' notes and tags, and buttons that walk along the lane. */
export function PickedPoint({ lane, axis, point, onStep, onClose }: Props): ReactElement {
  const words = describePoint(lane, axis, point);
  const selection = selectPoint(lane, axis, point);
  useAnnouncement(words);
  return (
    <View className="pb-2">
      {/* The buttons stay in one place and never disable, so a thumb or the focus can rest on them. */}
      <View className="flex-row items-center justify-between">
        <RoundButton
          on="card"
          icon="arrow-left"
          label="Previous point"
          onPress={() => onStep(-1)}
        />
        <ActionButton
          look="link"
          compact
          label="Hide"
          spokenLabel="Hide this point"
          onPress={onClose}
        />
        <RoundButton on="card" icon="arrow-right" label="Next point" onPress={() => onStep(1)} />
      </View>
      <View role="status" className="gap-2">
        {point.rowKey === undefined && <ThemedText size="detail">{words}</ThemedText>}
        {selection && <SelectedReadings selection={selection} />}
      </View>
    </View>
  );
}
