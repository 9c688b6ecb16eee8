import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/shared/ui/ActionButton';
import { Choice } from '@/shared/ui/Choice';
import { countOf } from '@/shared/utils/numbers';

import { tagKey } from '../../domain/tags';

const FIRST_SHOWN = 12;
const MORE_SHOWN = 60;

interface Props {
  label: string;
  names: readonly string[];
  /** Makes the pills checkboxes. A picked tag is never hidden behind "more". */
  picked?: readonly string[];
  onPress: (name: string) => void;
}

/** Tags to tap. A long list shows its start, with a button for more. */
export function TagPills({ label, names, picked, onPress }: Props): ReactElement {
  const [limit, setLimit] = useState(FIRST_SHOWN);
  const pickedKeys = new Set(picked?.map(tagKey));
  const isPicked = (name: string): boolean => pickedKeys.size > 0 && pickedKeys.has(tagKey(name));
  const shown = names.filter((name, index) => index < limit || isPicked(name));
  const hidden = names.length - shown.length;
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
      {shown.map((name) => (
        <Choice
          key={name}
          role={picked ? 'checkbox' : 'button'}
          label={name}
          icon={isPicked(name) ? 'check' : undefined}
          picked={isPicked(name)}
          onPress={() => onPress(name)}
        />
      ))}
      {hidden > 0 && (
        <ActionButton
          look="link"
          compact
          label={countOf(hidden, 'more tag')}
          onPress={() => setLimit(limit + MORE_SHOWN)}
        />
      )}
    </View>
  );
}
