import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { doseId, isSettled, statusOf, type Dose } from '@/features/medicines/domain/dose';
import { describeDose, joinDetails, nameDose } from '@/features/medicines/domain/wording';
import { describeAnswer } from '@/features/medicines/ui/statusLooks';
import { nameMarkTaken, useMarkTaken } from '@/features/medicines/ui/useMarkTaken';
import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { describeValue } from '@/features/readings/domain/wording';
import type { Measurement } from '@/features/routine/domain/measurement';
import { nameMeasurement } from '@/features/routine/domain/wording';
import { Icon } from '@/shared/ui/Icon';
import { Problem } from '@/shared/ui/Notice';
import { useTextScale } from '@/shared/ui/theme/useTextScale';
import { ThemedText } from '@/shared/ui/ThemedText';
import { TapArea, Touchable } from '@/shared/ui/Touchable';
import { nameTimeFrom } from '@/shared/utils/dateWords';

import { stateOfMeasurement } from '../../domain/agenda';
import { StateMark } from './StateMark';

const MARK_BOX = 'h-12 w-12 items-center justify-center';
// Larger than this, the arrow would break a medicine's name in two.
const LARGEST_TEXT_WITH_ARROW = 1.3;

function Words({ title, detail }: { title: string; detail?: string }): ReactElement {
  const hasRoom = useTextScale() <= LARGEST_TEXT_WITH_ARROW;
  return (
    <>
      <View className="flex-1 py-0.5">
        <ThemedText>{title}</ThemedText>
        {detail ? (
          <ThemedText size="detail" colour="soft">
            {detail}
          </ThemedText>
        ) : null}
      </View>
      {hasRoom && <Icon name="chevron-right" />}
    </>
  );
}

interface DoseProps {
  dose: Dose;
  now: number;
  /** Set when the button under the rows marks this very dose, so the circle need not be one too. */
  isAlone: boolean;
}

/** The circle marks the dose as taken, and the rest opens its card. */
export function DoseTask({ dose, now, isAlone }: DoseProps): ReactElement {
  const navigation = useNavigation();
  const take = useMarkTaken([dose]);
  const status = statusOf(dose, now);
  const outcome = status === 'missed' ? 'Missed' : describeAnswer(dose, now);
  const circle = { onPress: () => take.run(), className: MARK_BOX };
  return (
    <View>
      <View className="-ml-2.5 flex-row items-center">
        {isSettled(dose) ? (
          <View className={MARK_BOX}>
            <StateMark mark={status === 'taken' ? 'done' : 'skipped'} />
          </View>
        ) : isAlone ? (
          <TapArea {...circle}>
            <StateMark mark="open" />
          </TapArea>
        ) : (
          <Touchable {...circle} aria-label={nameMarkTaken(dose, now)}>
            <StateMark mark="open" />
          </Touchable>
        )}
        <Touchable
          onPress={() => navigation.navigate('Doses', { day: dose.day, ids: doseId(dose) })}
          className="min-h-12 flex-1 flex-row items-center gap-1"
        >
          <Words title={nameDose(dose)} detail={joinDetails(describeDose(dose), outcome)} />
        </Touchable>
      </View>
      <Problem text={take.problem} />
    </View>
  );
}

interface MeasurementProps {
  measurement: Measurement;
  now: number;
  onPress: () => void;
}

export function MeasurementTask({ measurement, now, onPress }: MeasurementProps): ReactElement {
  const profile = useOpenProfile();
  const { reading, timer, day } = measurement;
  const isMissed = stateOfMeasurement(measurement, now) === 'missed';
  const detail = reading
    ? `${describeValue(reading, profile)} at ${nameTimeFrom(day, reading.takenAt)}`
    : joinDetails(isMissed && 'Not logged', timer && 'Change or cancel this reminder');
  return (
    <Touchable onPress={() => onPress()} className="-ml-2.5 min-h-12 flex-row items-center">
      <View className={MARK_BOX}>
        <StateMark mark={reading ? 'done' : 'add'} />
      </View>
      <Words title={nameMeasurement(measurement)} detail={detail} />
    </Touchable>
  );
}
