import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { Badge } from '@/shared/ui/Badge';
import { InsetRow } from '@/shared/ui/InsetRow';
import { Problem } from '@/shared/ui/Notice';
import { showMessage } from '@/shared/ui/snackbar';
import { nameDay, nameTime, nameTimeFrom } from '@/shared/utils/dateWords';
import { localDay } from '@/shared/utils/days';

import { answerDose, undoAnswer } from '../../application/answerDose';
import { doseId, isDue, isSettled, statusOf, type Dose } from '../../domain/dose';
import { describeDoseTime, joinDetails } from '../../domain/wording';
import { ANSWER_MESSAGES, lookOf } from '../statusLooks';

interface Props {
  dose: Dose;
  now: number;
  /** In one medicine's history, the day leads in place of the name. */
  byDay?: boolean;
}

/** Opens the dose card. Until the dose is answered, one tap marks it as taken. */
export function DoseRow({ dose, now, byDay }: Props): ReactElement {
  const navigation = useNavigation();
  const db = useDb();
  const take = useAction(async () => {
    await answerDose(db, dose, 'taken');
    showMessage(ANSWER_MESSAGES.taken, { label: 'Undo', run: () => undoAnswer(db, dose) });
  });
  const { medicine, day, time, dueAt } = dose;
  const today = localDay(now);
  const status = statusOf(dose, now);
  const { label, icon, tone } = lookOf(dose, now);
  const details = byDay ? [nameTime(time)] : [medicine.strength, describeDoseTime(dose, today)];
  return (
    <InsetRow
      icon={icon}
      tone={tone}
      title={byDay ? nameDay(day, today) : medicine.name}
      subtitle={joinDetails(
        ...details,
        status === 'missed' && label,
        status === 'snoozed' && `${label} until ${nameTimeFrom(day, dueAt)}`,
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
            onPress={take.run}
          />
        )
      }
    >
      {take.problem && <Problem text={take.problem} />}
    </InsetRow>
  );
}
