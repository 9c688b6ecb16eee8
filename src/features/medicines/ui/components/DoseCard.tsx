import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { DoseButtons } from '@/features/reminders/ui/components/DoseButtons';
import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { Badge } from '@/shared/ui/Badge';
import { confirm } from '@/shared/ui/confirm';
import { InsetRow } from '@/shared/ui/InsetRow';
import { Problem } from '@/shared/ui/Notice';
import { Panel } from '@/shared/ui/Panel';
import { ThemedText } from '@/shared/ui/ThemedText';
import { changedFields } from '@/shared/utils/canonicalJson';
import { nameTime } from '@/shared/utils/dateWords';
import { localDay } from '@/shared/utils/days';

import { answerDoses, withdrawAnswer } from '../../application/answerDose';
import { correctDose } from '../../application/recordDose';
import { canSnooze, isDue, isExtra, isSettled, type Answer, type Dose } from '../../domain/dose';
import { detailsOf, type DoseDetails } from '../../domain/doseDetails';
import { describeDose, describeDoseTime, joinDetails, nameDose } from '../../domain/wording';
import { confirmIfEarly } from '../answerWithUndo';
import { describeAnswer, lookOf } from '../statusLooks';
import { DoseDetailsSheet } from './DoseDetailsSheet';

function DetailsButton({ dose }: { dose: Dose }): ReactElement {
  const db = useDb();
  const [opened, setOpened] = useState<DoseDetails>();
  const noteLabel = dose.event?.note ? 'Change note' : 'Add a note';
  return (
    <>
      <ActionButton
        compact
        look="link"
        label={dose.event?.status === 'taken' ? 'Time and note' : noteLabel}
        onPress={() => setOpened(detailsOf(dose))}
      />
      {opened && (
        <DoseDetailsSheet
          title={nameDose(dose)}
          start={opened}
          dayIsFixed={isExtra(dose)}
          onSave={(details) => correctDose(db, dose, changedFields(opened, details))}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}

/** One dose with its answers. A settled dose changes only after Change answer, never by a double tap. */
export function DoseCard({ dose, now }: { dose: Dose; now: number }): ReactElement {
  const db = useDb();
  const [correcting, setCorrecting] = useState(false);
  const answer = useAction(async (given: Answer) => {
    if (!(await confirmIfEarly([dose], given))) return;
    await answerDoses(db, [dose], given);
    setCorrecting(false);
  });
  const remove = useAction(async () => {
    const question = {
      title: isExtra(dose) ? 'Remove this dose?' : 'Remove this answer?',
      message: dose.event?.note ? 'Its note is removed too.' : 'It will no longer count as taken.',
      action: 'Remove',
      destructive: true,
    };
    if ((isExtra(dose) || dose.event?.note) && !(await confirm(question))) return;
    await withdrawAnswer(db, dose);
    setCorrecting(false);
  });
  const { label, icon, tone } = lookOf(dose, now);
  const offers = (action: Answer): boolean =>
    action !== 'snoozed' || (isDue(dose, now) && canSnooze(dose, now));
  return (
    <View role="group" aria-label={`${dose.medicine.name}, ${nameTime(dose.time)}`}>
      <Panel>
        <InsetRow
          icon={icon}
          tone={tone}
          title={nameDose(dose)}
          subtitle={joinDetails(describeDoseTime(dose, localDay(now)), describeDose(dose))}
          trailing={<Badge label={label} tone={tone} />}
        />
        <ThemedText role="status" size="detail" colour="soft">
          {describeAnswer(dose, now)}
        </ThemedText>
        {dose.event?.note ? <ThemedText size="detail">{dose.event.note}</ThemedText> : null}
        {isSettled(dose) && (
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <DetailsButton dose={dose} />
            {isExtra(dose) ? (
              <ActionButton compact look="link" label="Remove dose" onPress={remove.run} />
            ) : (
              <ActionButton
                compact
                look="link"
                label={correcting ? 'Keep answer' : 'Change answer'}
                onPress={() => setCorrecting(!correcting)}
              />
            )}
          </View>
        )}
        {(correcting || !isSettled(dose)) && <DoseButtons offers={offers} onPress={answer.run} />}
        {correcting && (
          <ActionButton compact look="link" label="Remove answer" onPress={remove.run} />
        )}
        <Problem text={answer.problem ?? remove.problem} />
      </Panel>
    </View>
  );
}
