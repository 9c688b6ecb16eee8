import './reminderPorts';

import { actOnReminder } from '@/features/medicines/application/actOnReminder';
import { DosesScreen } from '@/features/medicines/ui/screens/DosesScreen';
import { MedicineFormScreen } from '@/features/medicines/ui/screens/MedicineFormScreen';
import { MedicineScreen } from '@/features/medicines/ui/screens/MedicineScreen';
import { MedicinesScreen } from '@/features/medicines/ui/screens/MedicinesScreen';
import { ANSWER_MESSAGES } from '@/features/medicines/ui/statusLooks';
import { switchToProfile } from '@/features/profiles/application/access';
import { keepPlanning } from '@/features/reminders/application/keepPlanning';
import { reminderScheduler } from '@/features/reminders/application/reminderScheduler';
import type { ReminderResponse, Subject } from '@/features/reminders/domain/reminder';
import { PageReminders } from '@/features/reminders/ui/components/PageReminders';
import type { Db } from '@/shared/db/tables';
import { showFailure, showMessage } from '@/shared/ui/snackbar';

import { navigateFor } from '../navigateFor';
import type { Wiring } from './wiring';

function open(subject: Subject): void {
  if (subject.kind === 'notice') return;
  const { profileId } = subject;
  switchToProfile(profileId);
  if (subject.kind === 'doses') {
    navigateFor(profileId, 'Doses', { day: subject.day, ids: subject.ids.join(',') });
  } else {
    navigateFor(profileId, 'AddReading', { ...subject.slot, type: 'glucose' });
  }
}

async function respond(db: Db, response: ReminderResponse): Promise<void> {
  const { action, subject } = response;
  if (action === 'open') open(subject);
  const answered = await actOnReminder(db, response);
  if (action !== 'open' && answered > 0) showMessage(ANSWER_MESSAGES[action]);
}

export const medicines: Wiring = {
  screens: {
    Medicines: MedicinesScreen,
    MedicineForm: MedicineFormScreen,
    Medicine: MedicineScreen,
    Doses: DosesScreen,
  },
  start(db) {
    const stopResponses = reminderScheduler
      .get()
      .onResponse((response) => void respond(db, response).catch(showFailure));
    const stopPlanning = keepPlanning(db);
    return () => {
      stopResponses();
      stopPlanning();
    };
  },
  Overlay: PageReminders,
};
