import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { chooseTextFile } from '@/shared/files/chooseTextFile';
import { FILE_LIMIT_MB } from '@/shared/files/fileLimit';
import { useAction } from '@/shared/hooks/useAction';
import { ActionButton } from '@/shared/ui/ActionButton';
import { InsetRow } from '@/shared/ui/InsetRow';
import { Problem } from '@/shared/ui/Notice';
import { Page } from '@/shared/ui/Page';
import { Panel } from '@/shared/ui/Panel';
import { showMessage } from '@/shared/ui/snackbar';
import { ThemedText } from '@/shared/ui/ThemedText';

import { lastImport } from '../../application/importReadings';
import { readSheet } from '../../domain/sheet';
import { LastImportPanel } from '../components/LastImportPanel';
import { ReviewPage, type ChosenFile } from './ReviewPage';

function Introduction(): ReactElement {
  return (
    <Panel title="Bring your sugar history in">
      <InsetRow
        icon="smartphone"
        title="From a meter’s app"
        subtitle="Look for Export or Share in that app, and choose CSV."
      />
      <InsetRow
        icon="grid"
        title="From a spreadsheet"
        subtitle="Save it as CSV UTF-8. It needs dates and sugar values."
      />
      <InsetRow
        icon="repeat"
        title="From this app"
        subtitle="Its own CSV export comes back with every type of reading."
      />
      <ThemedText size="detail" colour="soft">
        {`You see the readings before anything is saved, and can undo afterwards. Files up to ${FILE_LIMIT_MB} MB are read on this phone and sent nowhere.`}
      </ThemedText>
    </Panel>
  );
}

export function ImportScreen(): ReactElement {
  const navigation = useNavigation();
  const [file, setFile] = useState<ChosenFile>();
  const [justImportedId, setJustImportedId] = useState<string>();
  const last = useProfileQuery(
    ['lastImport'],
    async (db, { id }) => (await lastImport.read(db, id)) ?? null,
  );
  const choosing = useAction(async () => {
    const chosen = await chooseTextFile();
    if (chosen) setFile({ name: chosen.name, sheet: readSheet(chosen.text) });
  });

  if (file) {
    return (
      <ReviewPage
        file={file}
        onBack={() => setFile(undefined)}
        onImported={(finished) => {
          if (!finished) showMessage('These readings are all in the logbook already');
          setJustImportedId(finished?.id);
          setFile(undefined);
        }}
      />
    );
  }
  const footer = (
    <>
      <Problem text={choosing.problem} />
      <ActionButton
        label="Choose file"
        icon="file-plus"
        busy={choosing.busy}
        onPress={choosing.run}
      />
    </>
  );
  const justNow = last.data?.id === justImportedId;
  return (
    <Page title="Import" onBack={navigation.goBack} footer={footer}>
      {last.data && (justNow || !justImportedId) && (
        <LastImportPanel finished={last.data} justNow={justNow} />
      )}
      <Introduction />
    </Page>
  );
}
