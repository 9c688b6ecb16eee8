import { FoodPicker } from '@/features/foods/ui/components/FoodPicker';
import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import type { TestReminder } from '@/features/readings/domain/testReminder';
import type { FormExtras } from '@/features/readings/ui/form/ReadingForm';
import {
  AddReadingScreen,
  EditReadingScreen,
} from '@/features/readings/ui/screens/ReadingFormScreens';
import { remindToTest } from '@/features/reminders/application/remindToTest';
import { useDb } from '@/shared/hooks/useDb';
import { showFailure, showMessage } from '@/shared/ui/snackbar';
import { clockOf, toZonedTime } from '@/shared/utils/days';

import type { Wiring } from './wiring';

function useFormExtras(): FormExtras {
  const db = useDb();
  const { id } = useOpenProfile();
  async function remind(reminder: TestReminder): Promise<void> {
    showMessage(
      (await remindToTest(db, id, reminder)) === 'set'
        ? `Saved. You will be reminded to test at ${clockOf(toZonedTime(reminder.at))}.`
        : 'Saved, but the reminder cannot ring: notifications are off. See the Medicines tab.',
    );
  }
  return { FoodPicker, onTestReminder: (reminder) => void remind(reminder).catch(showFailure) };
}

export const readings: Wiring = {
  screens: {
    AddReading: function AddReading(prefill) {
      return <AddReadingScreen prefill={prefill} {...useFormExtras()} />;
    },
    EditReading: function EditReading({ id }) {
      return <EditReadingScreen id={id} {...useFormExtras()} />;
    },
  },
};
