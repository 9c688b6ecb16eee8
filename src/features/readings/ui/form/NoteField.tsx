import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { Choice, ChoiceStrip } from '@/shared/ui/Choice';
import { TextField } from '@/shared/ui/TextField';
import { characterCount } from '@/shared/utils/text';

import { MAX_NOTE_LENGTH } from '../../domain/reading';
import { recentNotes } from '../../infrastructure/habitQueries';
import type { FieldProps } from './useReadingForm';

// A phone's box grows by itself; a browser's needs to be told.
const visibleLines = (note: string): number =>
  Math.min(8, note.split('\n').length + Math.floor(note.length / 30));

export function NoteField({
  draft: { note },
  change,
  error,
}: FieldProps & { error?: string }): ReactElement {
  const { data: recent = [] } = useProfileQuery(['recentNotes'], recentNotes);
  // Until it is wanted, the note is a small box beside the one for tags.
  const [touched, setTouched] = useState(false);
  const open = touched || note !== '';
  return (
    <View className={`grow gap-2 ${open ? 'basis-[100%]' : 'basis-[8rem]'}`}>
      {/* No maxLength: it would cut pasted text without a word. */}
      <TextField
        label="Note"
        labelInside
        multiline
        numberOfLines={Platform.OS === 'web' ? visibleLines(note) : undefined}
        value={note}
        onChangeText={(text) => change({ note: text })}
        onFocus={() => setTouched(true)}
        suffix={open ? `${characterCount(note.trim())}/${MAX_NOTE_LENGTH}` : undefined}
        error={error}
      />
      {open && note === '' && recent.length > 0 && (
        <ChoiceStrip role="group" label="Written recently">
          {recent.map((text) => (
            <Choice
              key={text}
              role="button"
              icon="corner-left-up"
              oneLine
              label={text}
              spokenLabel={`Write again: ${text}`}
              picked={false}
              onPress={() => change({ note: text })}
            />
          ))}
        </ChoiceStrip>
      )}
    </View>
  );
}
