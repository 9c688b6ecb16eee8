import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { useLeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { ActionButton } from '@/shared/ui/ActionButton';
import { confirm } from '@/shared/ui/confirm';
import { Problem } from '@/shared/ui/Notice';
import { Page } from '@/shared/ui/Page';
import { Panel } from '@/shared/ui/Panel';
import { showMessage } from '@/shared/ui/snackbar';
import { TextField } from '@/shared/ui/TextField';

import { confirmPin } from '../../application/access';
import { renameProfile } from '../../application/addProfile';
import { deleteProfile } from '../../application/deleteData';
import { tidyName } from '../../domain/profile';
import { LockPanel } from '../components/LockPanel';
import { useOpenProfile } from '../useOpenProfile';
import { NewPinScreen } from './NewPinScreen';

export function ProfileSettingsScreen(): ReactElement {
  const db = useDb();
  const navigation = useNavigation();
  const profile = useOpenProfile();
  const [typedName, setTypedName] = useState<string>();
  const [choosingPin, setChoosingPin] = useState(false);
  const name = typedName ?? profile.name;
  const renamed = tidyName(name) !== tidyName(profile.name);
  useLeaveGuard(renamed);

  const rename = useAction(async () => {
    await renameProfile(db, profile.id, name);
    showMessage('Name saved');
  });
  const remove = useAction(async () => {
    const sure = await confirm({
      title: `Delete ${profile.name}’s profile?`,
      message:
        'Its readings, medicines and reminders are deleted too. If it syncs, they also go from your account and your other phones. Only a backup file can bring them back.',
      action: 'Delete',
      destructive: true,
    });
    if (sure && (await confirmPin(profile))) await deleteProfile(db, profile.id);
  });

  if (choosingPin) {
    return (
      <NewPinScreen
        profile={profile}
        hint="Use 4 to 6 digits. The app asks for them when it starts, and after you leave it for a minute."
        onBack={() => setChoosingPin(false)}
        onSet={() => {
          setChoosingPin(false);
          showMessage('PIN set');
        }}
      />
    );
  }
  return (
    <Page title="Name and PIN" onBack={navigation.goBack}>
      <Panel>
        <TextField
          label="Profile name"
          icon="user"
          autoCapitalize="words"
          autoCorrect={false}
          value={name}
          onChangeText={setTypedName}
          onSubmitEditing={() => rename.run()}
          error={renamed ? rename.problem : undefined}
        />
        {renamed && <ActionButton label="Save" busy={rename.busy} onPress={rename.run} />}
      </Panel>
      <LockPanel onChoosePin={() => setChoosingPin(true)} />
      <Problem text={remove.problem} />
      <ActionButton
        look="danger"
        icon="trash-2"
        label="Delete profile"
        busy={remove.busy}
        onPress={remove.run}
      />
    </Page>
  );
}
