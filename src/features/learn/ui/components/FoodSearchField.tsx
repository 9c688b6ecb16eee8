import type { ReactElement } from 'react';

import { TextField } from '@/shared/ui/TextField';

interface Props {
  query: string;
  onChange: (query: string) => void;
}

export function FoodSearchField({ query, onChange }: Props): ReactElement {
  return (
    <TextField
      label="Search foods"
      labelInside
      icon="search"
      value={query}
      onChangeText={onChange}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
    />
  );
}
