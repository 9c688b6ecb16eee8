import type { ReactElement } from 'react';

import type { Intake } from '../../application/saveOrHold';
import { timeQuestions, userQuestions, type KnownMeter } from '../../domain/meter';
import { TimeQuestionPanel } from './TimeQuestionPanel';
import { UserQuestionPanel } from './UserQuestionPanel';

interface Props {
  meter: KnownMeter;
  onAnswered: (intake: Intake) => void;
}

/** The next thing that the person has to settle about a meter's held records, if any. */
export function MeterQuestion(props: Props): ReactElement | undefined {
  const [question] = userQuestions(props.meter);
  if (question) return <UserQuestionPanel key={question.user} question={question} {...props} />;
  const waiting = timeQuestions(props.meter);
  const [record] = waiting;
  return (
    record && (
      <TimeQuestionPanel key={record.sourceId} record={record} waiting={waiting} {...props} />
    )
  );
}
