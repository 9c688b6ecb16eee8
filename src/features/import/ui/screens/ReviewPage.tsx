import type { ReactElement } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { Notice, Problem } from '@/shared/ui/Notice';
import { Page } from '@/shared/ui/Page';
import { Panel } from '@/shared/ui/Panel';
import { ProgressLine } from '@/shared/ui/ProgressLine';
import { ThemedText } from '@/shared/ui/ThemedText';
import { useProgress } from '@/shared/ui/useProgress';

import { importReadings, type FinishedImport } from '../../application/importReadings';
import type { Question } from '../../domain/interpret';
import type { Sheet } from '../../domain/sheet';
import { ColumnsPanel } from '../components/ColumnsPanel';
import { CountsPanel, FirstReadings, UnreadableRows } from '../components/FindingsPanels';
import { ShapeChoices } from '../components/ShapeChoices';
import { WordsPanel } from '../components/WordsPanel';
import { useReview, type Review } from '../useReview';

const MISSING_COLUMN: Partial<Record<Question, string>> = {
  dateColumn: 'No column of dates was found. If the file has one, tap it below and choose Date.',
  sugarColumn:
    'No column of blood sugar was found. If the file has one, tap it below and choose Blood sugar.',
};

export interface ChosenFile {
  name: string;
  sheet: Sheet;
}

function Sections({
  sheet,
  preview,
  choices,
  change,
}: Review & { sheet: Sheet }): ReactElement | null {
  if (!preview) return null;
  const { findings, questions } = preview;
  const roles = choices.roles ?? preview.roles;
  const missing = questions.map((question) => MISSING_COLUMN[question]).find(Boolean);
  return (
    <>
      {missing && <Notice tone="yellow" text={missing} />}
      <ShapeChoices asked preview={preview} choices={choices} change={change} />
      {findings && (
        <>
          <CountsPanel findings={findings} />
          <FirstReadings fresh={findings.fresh} />
          <UnreadableRows unreadable={findings.unreadable} />
        </>
      )}
      <WordsPanel
        strange={findings?.strangeWords}
        matches={choices.matches}
        onChange={(matches) => change({ matches })}
      />
      <ShapeChoices asked={false} preview={preview} choices={choices} change={change} />
      {roles && (
        <ColumnsPanel
          columns={sheet.columns}
          roles={roles}
          incomplete={missing !== undefined}
          onChange={(next) => change({ roles: next })}
        />
      )}
    </>
  );
}

interface Props {
  file: ChosenFile;
  onBack: () => void;
  onImported: (finished: FinishedImport | undefined) => void;
}

export function ReviewPage({ file, onBack, onImported }: Props): ReactElement {
  const db = useDb();
  const profile = useOpenProfile();
  const review = useReview(file.sheet);
  const progress = useProgress();
  const fresh = review.preview?.findings?.fresh ?? [];
  const saving = useAction(async () =>
    onImported(
      await importReadings(db, profile, file.name, fresh, progress.begin('Saving readings')),
    ),
  );

  const footer = (
    <>
      <Problem text={saving.problem ?? review.problem} />
      {review.progress && <ProgressLine label="Reading the file" {...review.progress} />}
      {saving.busy && progress.line}
      <ActionButton
        label="Import"
        busy={saving.busy}
        disabled={fresh.length === 0 || review.progress !== undefined}
        onPress={saving.run}
      />
    </>
  );
  return (
    <Page title="Import" onBack={onBack} footer={footer}>
      <Panel title={file.name}>
        <ThemedText size="detail" colour="soft">
          {`Nothing is saved to ${profile.name}’s logbook until you tap Import.`}
        </ThemedText>
      </Panel>
      <Sections {...review} sheet={file.sheet} />
    </Page>
  );
}
