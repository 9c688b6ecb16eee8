import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useOpenProfile, useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { chooseTextFile } from '@/shared/files/chooseTextFile';
import { FILE_LIMIT_MB } from '@/shared/files/fileLimit';
import { useAction } from '@/shared/hooks/useAction';
import { useAndroidBack } from '@/shared/hooks/useAndroidBack';
import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { InsetRow } from '@/shared/ui/InsetRow';
import { Problem } from '@/shared/ui/Notice';
import { Page } from '@/shared/ui/Page';
import { Panel } from '@/shared/ui/Panel';
import { ThemedText } from '@/shared/ui/ThemedText';
import { useProgress } from '@/shared/ui/useProgress';

import { lastImport, openFile, type ChosenFile } from '../../application/importMemory';
import { ownColumns } from '../../domain/ownRows';
import type { Answering, Answers } from '../../domain/questions';
import { refuseOtherFormats } from '../../domain/sheet';
import { LastImportPanel } from '../components/LastImportPanel';
import { ColumnsPage, type StepProps } from './ColumnsPage';
import { ReviewPage } from './ReviewPage';

const SOURCES = [
  ['smartphone', 'From the app of a meter or cuff', 'Look for Export or Share, and choose CSV.'],
  ['grid', 'From a spreadsheet', 'Save it as CSV UTF-8. It needs dates and readings.'],
  ['repeat', 'From this app', 'Choose a CSV file that it exported.'],
] as const;

function Introduction(): ReactElement {
  return (
    <Panel title="Bring your earlier readings in">
      {SOURCES.map(([icon, title, subtitle]) => (
        <InsetRow key={icon} icon={icon} title={title} subtitle={subtitle} />
      ))}
      <ThemedText size="detail" colour="soft">
        {`You see the readings before anything is saved, and can undo afterwards. Files up to ${FILE_LIMIT_MB} MB are read on this phone and sent nowhere.`}
      </ThemedText>
    </Panel>
  );
}

/** First the columns, then the readings. The app's own export starts at the readings. */
function Steps({ file, onDone }: Pick<StepProps, 'file' | 'onDone'>): ReactElement {
  const [isOwn] = useState(() => ownColumns(file.sheet) !== undefined);
  const [confirmed, setConfirmed] = useState(isOwn);
  const [answering, setAnswering] = useState<Answering>({ given: {}, remembered: file.remembered });
  const onAnswer = (answers: Answers): void =>
    setAnswering((old) => ({ ...old, given: { ...old.given, ...answers } }));
  const onBack = (): void => (confirmed && !isOwn ? setConfirmed(false) : onDone());
  useAndroidBack(onBack);
  const step = { file, answering, onAnswer, onBack };
  if (confirmed) return <ReviewPage {...step} onDone={onDone} />;
  return <ColumnsPage {...step} onDone={() => setConfirmed(true)} />;
}

export function ImportScreen(): ReactElement {
  const navigation = useNavigation();
  const db = useDb();
  const profile = useOpenProfile();
  const progress = useProgress();
  const [file, setFile] = useState<ChosenFile>();
  const [importedId, setImportedId] = useState<string>();
  const last = useProfileQuery(['lastImport'], async () => [await lastImport.read(db, profile.id)]);
  // Straight after an import, the one before it must not show while this loads.
  const finished = last.data?.find((one) => !importedId || one?.id === importedId);
  const choosing = useAction(async () => {
    const chosen = await chooseTextFile(refuseOtherFormats);
    if (chosen) setFile(await openFile(db, profile.id, chosen, progress.begin('Reading the file')));
  });

  function leave(id?: string): void {
    if (id) setImportedId(id);
    setFile(undefined);
  }
  if (file) return <Steps file={file} onDone={leave} />;

  const footer = (
    <>
      <Problem text={choosing.problem} />
      {choosing.busy && progress.line}
      <ActionButton
        label="Choose file"
        icon="file-plus"
        busy={choosing.busy}
        onPress={choosing.run}
      />
    </>
  );
  return (
    <Page title="Import" onBack={navigation.goBack} footer={footer}>
      {finished && <LastImportPanel finished={finished} justNow={finished.id === importedId} />}
      <Introduction />
    </Page>
  );
}
