import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { useClock } from '@/shared/hooks/useClock';
import { ActionButton } from '@/shared/ui/ActionButton';
import { Badge } from '@/shared/ui/Badge';
import { InsetRow } from '@/shared/ui/InsetRow';
import { Problem } from '@/shared/ui/Notice';
import { localDay } from '@/shared/utils/days';

import { doseId, isDue, isSettled, statusOf, type Dose } from '../../domain/dose';
import { describeDose, describeDoseTime, joinDetails } from '../../domain/wording';
import { describeAnswer, lookOf } from '../statusLooks';
import { nameMarkTaken, useMarkTaken } from '../useMarkTaken';

interface Props {
  dose: Dose;
  now: number;
  withIcon: boolean;
}

/** Opens the dose card. Until the dose is answered, one tap marks it as taken. */
export const DoseRow = memo(function DoseRow({ dose, now, withIcon }: Props): ReactElement {
  useClock();
  const navigation = useNavigation();
  const take = useMarkTaken([dose]);
  const { medicine, day, strength } = dose;
  const { label, icon, tone } = lookOf(dose, now);
  return (
    <InsetRow
      icon={withIcon ? icon : undefined}
      tone={tone}
      title={medicine.name}
      subtitle={joinDetails(
        strength,
        describeDoseTime(dose, localDay(now)),
        describeDose(dose),
        statusOf(dose, now) === 'missed' && label,
        !isSettled(dose) && describeAnswer(dose, now),
      )}
      onPress={() => navigation.navigate('Doses', { day, ids: doseId(dose) })}
      trailing={
        isSettled(dose) ? (
          <Badge label={label} tone={tone} />
        ) : (
          <ActionButton
            compact
            look={isDue(dose, now) ? 'main' : 'quiet'}
            label="Mark taken"
            spokenLabel={nameMarkTaken(dose, now)}
            onPress={take.run}
          />
        )
      }
    >
      {take.problem && <Problem text={take.problem} />}
    </InsetRow>
  );
});
