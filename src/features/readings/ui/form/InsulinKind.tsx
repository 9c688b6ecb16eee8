import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { ChoiceGroup } from '@/shared/ui/Choice';
import { TextField } from '@/shared/ui/TextField';

import { insulinKinds } from '../../infrastructure/insulinQueries';
import type { PartProps } from './partProps';

/** The kinds logged before, and a box for a new one. No amount ever comes with them. */
export function InsulinKind({
  draft,
  change,
  faults,
  onPicked,
}: PartProps & { onPicked?: () => void }): ReactElement {
  const { data: known = [] } = useProfileQuery(['insulinKinds'], insulinKinds);
  return (
    <View className="gap-2">
      <TextField
        label="Kind of insulin"
        placeholder="Optional"
        autoCapitalize="words"
        autoCorrect={false}
        value={draft.insulinKind}
        onChangeText={(insulinKind) => change({ insulinKind })}
        onSubmitEditing={onPicked}
        error={faults.insulinKind?.problem}
      />
      {known.length > 0 && (
        <ChoiceGroup
          label="Kinds you have logged"
          options={known.map((kind) => ({ value: kind, label: kind }))}
          value={draft.insulinKind}
          onChange={(insulinKind) => {
            change({ insulinKind });
            onPicked?.();
          }}
        />
      )}
    </View>
  );
}
