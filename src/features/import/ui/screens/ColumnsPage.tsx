import { useMemo, type ReactElement } from 'react';

import { ActionButton } from '@/shared/ui/ActionButton';
import { Notice } from '@/shared/ui/Notice';
import { Page } from '@/shared/ui/Page';
import { Panel } from '@/shared/ui/Panel';
import { ThemedText } from '@/shared/ui/ThemedText';

import type { ChosenFile } from '../../application/importMemory';
import { withAnswer, type Answering, type Answers, type Asked } from '../../domain/questions';
import { columnQuestions, missingRole } from '../../domain/roles';
import { AnswerRow } from '../components/Questions';

export interface StepProps {
  file: ChosenFile;
  answering: Answering;
  onAnswer: (answers: Answers) => void;
  onBack: () => void;
  onDone: (importId?: string) => void;
}

export function ColumnsPage(props: StepProps): ReactElement {
  const { file, answering, onAnswer, onBack, onDone } = props;
  const questions = useMemo(() => columnQuestions(file.sheet), [file]);
  const columns = questions.flatMap((one) => (one ? withAnswer(one, answering) : []));
  const unknown = columns.filter(({ needsPerson }) => needsPerson);
  const open = unknown.filter(({ answer }) => !answer);
  const empty = file.sheet.columns
    .flatMap((one, at) => (!questions[at] && one.heading) || [])
    .join('; ');
  const missing = open.length === 0 && missingRole(columns.map(({ answer }) => answer));
  const row = (column: Asked): ReactElement => (
    <AnswerRow key={column.id} showsHint question={column} onAnswer={onAnswer} />
  );

  const footer = (
    <>
      {missing && <Notice tone="yellow" text={missing} />}
      <ActionButton label="Continue" disabled={missing !== undefined} onPress={onDone} />
    </>
  );
  return (
    <Page title="Check the columns" onBack={onBack} footer={footer}>
      {unknown.length > 0 && (
        <Panel title="What is in each of these columns?">
          {unknown.map(row)}
          {open.length > 1 && (
            <ActionButton
              look="link"
              compact
              label={`Leave out these ${open.length} columns`}
              onPress={() => onAnswer(Object.fromEntries(open.map(({ id }) => [id, 'leftOut'])))}
            />
          )}
        </Panel>
      )}
      <Panel title={file.name}>
        <ThemedText size="detail">Tap a column to change how it is read.</ThemedText>
        {columns.filter(({ needsPerson }) => !needsPerson).map(row)}
        {empty !== '' && <ThemedText size="detail">{`Empty columns: ${empty}.`}</ThemedText>}
      </Panel>
    </Page>
  );
}
