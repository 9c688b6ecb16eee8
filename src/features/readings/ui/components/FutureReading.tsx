import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { ActionButton } from '@/shared/ui/ActionButton';
import { Notice } from '@/shared/ui/Notice';
import { formatDay, nameMoment } from '@/shared/utils/dateWords';

import type { Reading } from '../../domain/reading';
import { describeValue } from '../../domain/wording';

/** Offers to correct a reading that was logged while a clock was wrong. */
export function FutureReading({ reading }: { reading: Reading }): ReactElement {
  const navigation = useNavigation();
  const value = describeValue(reading, useOpenProfile());
  return (
    <Notice
      tone="yellow"
      icon="calendar"
      text={`A reading is dated in the future: ${value} on ${nameMoment(reading.takenAt, formatDay)}. If that date is right, check the phone’s clock.`}
    >
      <ActionButton
        look="link"
        compact
        label="Correct its date"
        onPress={() => navigation.navigate('EditReading', { id: reading.id })}
      />
    </Notice>
  );
}
