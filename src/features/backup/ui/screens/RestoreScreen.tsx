import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { onLongAbsence } from '@/features/profiles/application/absence';
import { Step } from '@/features/profiles/ui/components/Step';
import { chooseTextFile } from '@/shared/files/chooseTextFile';
import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { InsetRow } from '@/shared/ui/InsetRow';
import { Notice, Problem } from '@/shared/ui/Notice';
import { ThemedText } from '@/shared/ui/ThemedText';
import { useProgress } from '@/shared/ui/useProgress';
import { letScreenDraw } from '@/shared/utils/batches';
import { formatDay } from '@/shared/utils/dateWords';
import { localDay } from '@/shared/utils/days';
import { Refusal } from '@/shared/utils/errors';

import {
  prepareRestore,
  restoreBackup,
  type PreparedRestore,
} from '../../application/restoreBackup';
import { InvalidBackup } from '../../domain/backup';
import { readBackup } from '../../domain/readBackup';
import { describeCounts, type RestoreMode } from '../../domain/changes';
import { RestorePreview } from '../components/RestorePreview';

interface Props {
  onBack: () => void;
  /** Gets what the restore did, in words, and the profiles that were not here before it. */
  onRestored: (report: string, absentIds: string[]) => void;
}

const TITLE = 'Restore';

function asInvalid(error: unknown): never {
  throw error instanceof Refusal ? new InvalidBackup(error.message) : error;
}

/** Needs no open profile, so that first launch can show it too. */
export function RestoreScreen({ onBack, onRestored }: Props): ReactElement {
  const db = useDb();
  const progress = useProgress();
  const [prepared, setPrepared] = useState<PreparedRestore>();
  const [invalid, setInvalid] = useState<InvalidBackup>();
  // The PINs that were given for it must not wait for whoever picks up the phone next.
  useEffect(() => prepared && onLongAbsence(() => setPrepared(undefined)), [prepared]);

  const choose = useAction(async () => {
    setInvalid(undefined);
    try {
      const file = await chooseTextFile().catch(asInvalid);
      if (!file) return;
      const onProgress = progress.begin('Checking the file');
      await letScreenDraw();
      const backup = await readBackup(file.text, onProgress);
      setPrepared(await prepareRestore(db, backup, progress.begin('Comparing with this phone')));
    } catch (error) {
      if (!(error instanceof InvalidBackup)) throw error;
      setInvalid(error);
    }
  });
  const restore = useAction(async (chosen: PreparedRestore, mode: RestoreMode) => {
    const counts = await restoreBackup(db, chosen, mode, progress.begin('Restoring'));
    onRestored(`Backup restored: ${describeCounts(counts, mode)}`, chosen.absentIds);
  });

  if (prepared) {
    const modeButton = (label: string, mode: RestoreMode, look: 'main' | 'quiet'): ReactElement => (
      <View className="grow">
        <ActionButton
          look={look}
          label={label}
          disabled={restore.busy}
          onPress={() => restore.run(prepared, mode)}
        />
      </View>
    );
    return (
      <Step
        title={TITLE}
        onBack={restore.busy ? undefined : () => setPrepared(undefined)}
        question="Replace or merge?"
        hint={`This backup was made on ${formatDay(localDay(Date.parse(prepared.exportedAt)))}.`}
        footer={
          <>
            {restore.busy && progress.line}
            <Problem text={restore.problem && `${restore.problem} Nothing was changed.`} />
            <View className="flex-row flex-wrap gap-2">
              {modeButton('Replace', 'replace', 'quiet')}
              {modeButton('Merge', 'merge', 'main')}
            </View>
          </>
        }
      >
        <RestorePreview {...prepared} />
      </Step>
    );
  }
  return (
    <Step
      title={TITLE}
      onBack={onBack}
      question="Choose your backup file"
      footer={
        <>
          {choose.busy && progress.line}
          <ActionButton icon="folder" label="Choose file" busy={choose.busy} onPress={choose.run} />
        </>
      }
    >
      {invalid && (
        <Notice tone="red" text={invalid.message}>
          <ThemedText size="detail" colour="red-ink">
            {invalid.reason} Nothing was changed.
          </ThemedText>
        </Notice>
      )}
      <Problem text={choose.problem} />
      <InsetRow
        icon="file"
        title="Look for logbook-backup"
        subtitle="The name goes on with its date. It is wherever you saved or sent it."
      />
      <InsetRow
        icon="check-circle"
        title="Nothing changes yet"
        subtitle="The whole file is checked first. Then you see what it holds, and choose."
      />
    </Step>
  );
}
