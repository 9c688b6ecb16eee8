import type { ReactElement } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { Problem } from '@/shared/ui/Notice';
import { Page } from '@/shared/ui/Page';
import { ProgressLine } from '@/shared/ui/ProgressLine';
import { useProgress } from '@/shared/ui/useProgress';

import { importReadings } from '../../application/importReadings';
import { withAnswer } from '../../domain/questions';
import { FindingsPanels } from '../components/FindingsPanels';
import { AnswerRow, QuestionPanel } from '../components/Questions';
import { ListPanel } from '../components/ListPanel';
import { usePreview } from '../usePreview';
import type { StepProps } from './ColumnsPage';

export function ReviewPage({ file, answering, onAnswer, onBack, onDone }: StepProps): ReactElement {
  const db = useDb();
  const profile = useOpenProfile();
  const { preview, rowsRead, problem } = usePreview(file.sheet, answering);
  const progress = useProgress();
  const saving = useAction(async () => {
    const onProgress = progress.begin('Saving readings');
    if (preview) onDone(await importReadings(db, profile.id, file, preview, onProgress));
  });

  const [reading, total] = [rowsRead !== undefined, file.sheet.rows.length];
  const findings = preview?.findings;
  // An answer shows at once, while the file is being read again.
  const questions = preview?.questions.map((one) => withAnswer(one, answering)) ?? [];
  const open = preview && !findings ? questions.at(-1) : undefined;
  const answered = questions.filter((one) => one !== open);
  const footer = (
    <>
      <Problem text={saving.problem ?? problem} />
      {reading && <ProgressLine label="Reading the file" done={rowsRead ?? 0} total={total} />}
      {saving.busy && progress.line}
      <ActionButton
        label="Import"
        busy={saving.busy}
        disabled={!findings?.toAdd.length || reading}
        onPress={saving.run}
      />
    </>
  );
  return (
    <Page title="Check the readings" onBack={onBack} footer={footer}>
      {open && <QuestionPanel key={open.id} question={open} onAnswer={onAnswer} />}
      {findings && <FindingsPanels findings={findings} columns={preview.columns} />}
      <ListPanel title="How the file is read" items={answered} noun="answer">
        {(one) => <AnswerRow key={one.id} question={one} onAnswer={onAnswer} />}
      </ListPanel>
    </Page>
  );
}
