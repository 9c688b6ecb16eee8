import type { TextInput } from 'react-native';

import type { DraftFaults } from '../../domain/checkDraft';
import type { Reading } from '../../domain/reading';
import type { FieldProps } from './useReadingForm';

/** The form's main reading, or the place of one among its `others`. */
export type Place = 'main' | number;

/** Lets any part of the form put the cursor in any number's box. */
export interface NumberBoxes {
  register: (place: Place, key: string, box: TextInput | null) => void;
  focus: (place: Place, key: string | undefined) => void;
}

export function createNumberBoxes(): NumberBoxes {
  const boxes = new Map<string, TextInput | null>();
  return {
    register: (place, key, box) => void boxes.set(`${place} ${key}`, box),
    focus: (place, key) => boxes.get(`${place} ${key}`)?.focus(),
  };
}

/** For what edits one reading of the form: `draft` and `change` are that reading's own. */
export interface PartProps extends FieldProps {
  place: Place;
  faults: DraftFaults;
  boxes: NumberBoxes;
  /** The cursor starts in its first box. */
  autoFocus: boolean;
  onSubmit: () => void;
  stored?: Reading;
}
