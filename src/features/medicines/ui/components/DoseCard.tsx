import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { DoseButtons } from '@/features/reminders/ui/components/DoseButtons';
import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { Badge } from '@/shared/ui/Badge';
import { InsetRow } from '@/shared/ui/InsetRow';
import { Problem } from '@/shared/ui/Notice';
import { Panel } from '@/shared/ui/Panel';
import { ThemedText } from '@/shared/ui/ThemedText';
import { nameTime, nameTimeFrom } from '@/shared/utils/dateWords';
import { localDay } from '@/shared/utils/days';

import { answerDose, withdrawAnswer } from '../../application/answerDose';
import { canSnooze, isDue, isSettled, statusOf, type Answer, type Dose } from '../../domain/dose';
import { describeDoseTime, fullName } from '../../domain/wording';
import { ANSWER_MESSAGES, lookOf } from '../statusLooks';

function describeAnswer(dose: Dose, now: number): string | undefined {
  const status = statusOf(dose, now);
  if (status === 'snoozed') return `Snoozed until ${nameTimeFrom(dose.day, dose.dueAt)}`;
  if (!dose.event?.actedAt || !isSettled(dose)) return undefined;
  const { status: answer, actedAt } = dose.event;
  return `${ANSWER_MESSAGES[answer]} at ${nameTimeFrom(dose.day, actedAt)}`;
}

/** One dose with its answers. A settled dose changes only after Change answer, never by a double tap. */
export function DoseCard({ dose, now }: { dose: Dose; now: number }): ReactElement {
  const db = useDb();
  const [correcting, setCorrecting] = useState(false);
  const answer = useAction(async (given?: Answer) => {
    await (given ? answerDose(db, dose, given) : withdrawAnswer(db, dose));
    setCorrecting(false);
  });
  const { label, icon, tone } = lookOf(dose, now);
  const story = describeAnswer(dose, now);
  const offers = (action: Answer): boolean =>
    action !== 'snoozed' || (isDue(dose, now) && canSnooze(dose, now));
  return (
    <View role="group" aria-label={`${dose.medicine.name}, ${nameTime(dose.time)}`}>
      <Panel>
        <InsetRow
          icon={icon}
          tone={tone}
          title={fullName(dose.medicine)}
          subtitle={describeDoseTime(dose, localDay(now))}
          trailing={<Badge label={label} tone={tone} />}
        />
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <ThemedText role="status" size="detail" colour="soft" className="shrink">
            {story}
          </ThemedText>
          {isSettled(dose) && (
            <ActionButton
              compact
              look="link"
              label={correcting ? 'Keep answer' : 'Change answer'}
              onPress={() => setCorrecting(!correcting)}
            />
          )}
        </View>
        {(correcting || !isSettled(dose)) && <DoseButtons offers={offers} onPress={answer.run} />}
        {correcting && (
          <ActionButton compact look="link" label="Remove answer" onPress={answer.run} />
        )}
        <Problem text={answer.problem} />
      </Panel>
    </View>
  );
}
