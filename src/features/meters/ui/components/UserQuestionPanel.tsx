import type { ReactElement } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { Problem } from '@/shared/ui/Notice';
import { Panel } from '@/shared/ui/Panel';
import { ThemedText } from '@/shared/ui/ThemedText';
import { countOf } from '@/shared/utils/numbers';

import { answerUser } from '../../application/answers';
import type { Intake } from '../../application/saveOrHold';
import type { Meter, UserQuestion } from '../../domain/meter';
import { HeldRecord } from './HeldRecord';

interface Props {
  meter: Meter;
  question: UserQuestion;
  onAnswered: (intake: Intake) => void;
}

/** Cuffs number their users from 0 or from 1, so the person goes by a reading, not by the number. */
export function UserQuestionPanel({ meter, question, onAnswered }: Props): ReactElement {
  const db = useDb();
  const { id, name } = useOpenProfile();
  const answer = useAction(async (own: boolean) =>
    onAnswered(await answerUser(db, id, meter.id, { user: question.user, own })),
  );
  return (
    <Panel title={`Is this ${name}’s reading?`}>
      <ThemedText size="detail" colour="soft">
        {meter.name} keeps each user’s readings apart. This user has{' '}
        {countOf(question.count, 'reading')}, and this is the latest. Your answer applies to all of
        them, and for later imports.
      </ThemedText>
      <HeldRecord record={question.latest} />
      <Problem text={answer.problem} />
      <ActionButton compact label="Yes, save them" onPress={() => answer.run(true)} />
      <ActionButton
        compact
        look="quiet"
        label="No, someone else’s"
        onPress={() => answer.run(false)}
      />
    </Panel>
  );
}
