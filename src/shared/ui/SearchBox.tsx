import type { ReactElement } from 'react';

import { TextField } from './TextField';

// No search needs more, and each word costs a pass over the text.
const MAX_SEARCH_LENGTH = 200;

interface Props {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchBox({ label, value, onChange }: Props): ReactElement {
  return (
    <TextField
      label={label}
      labelInside
      icon="search"
      enterKeyHint="search"
      clearButtonMode="while-editing"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      maxLength={MAX_SEARCH_LENGTH}
      value={value}
      onChangeText={onChange}
    />
  );
}
