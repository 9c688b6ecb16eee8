import { upgradeMedicines } from '@/features/medicines/infrastructure/upgradeMedicines';
import { refoldReadings } from '@/features/readings/infrastructure/refoldReadings';

import { adoptLocks } from './adoptLocks';
import type { Migration } from './migration';
import { readingDays } from './readingDays';
import { yearWords } from './yearWords';

const BACKUP_MARKS = [
  `create table backupMarks (
    profileId text primary key references profiles (id) on delete cascade,
    newestRow integer not null, unbackedSince text) strict`,
  // SQLite gives the rowKey of the newest reading out again once that reading is deleted.
  `create trigger readingUnbacked after insert on readings begin
    update backupMarks
    set newestRow = min(newestRow, new.rowKey - 1),
      unbackedSince = min(coalesce(unbackedSince, new.day), new.day)
    where profileId = new.profileId
      and (newestRow >= new.rowKey or unbackedSince is null or unbackedSince > new.day); end`,
  `insert into backupMarks select profileId, 0, date(value ->> '$', '+1 day')
    from localState where key = 'lastBackup/' || profileId`,
];

const ROUTINE = [
  `create table routineTests (id text not null unique, updatedAt text not null, stamps text,
    unsent integer not null default 1,
    profileId text not null references profiles (id) on delete cascade,
    type text not null, context text, meal text, hoursAfter integer,
    times text not null, days text not null, endDate text, setAt text not null) strict`,
  `create index routineTestsByProfile on routineTests (profileId)`,
];

export const version2: Migration = {
  statements: [
    ...['profiles', 'readings', 'medicines', 'doseEvents'].map(
      (table) => `alter table ${table} add column stamps text`,
    ),
    `update readings set stamps = json_object('tags', tagsUpdatedAt)
      where tagsUpdatedAt < updatedAt`,
    `update readings
      set stamps = json_object('main', updatedAt, 'note', updatedAt), updatedAt = tagsUpdatedAt
      where tagsUpdatedAt > updatedAt`,
    `alter table readings drop column tagsUpdatedAt`,
    `delete from localState where key like 'lastTypeUsed/%'`,
    ...BACKUP_MARKS,
    ...ROUTINE,
    `alter table medicines rename column schedules to history`,
    ...['takenAt', 'dosingId', 'amount', 'note', 'notedAt'].map(
      (column) => `alter table doseEvents add column ${column} text`,
    ),
    `alter table profiles add column lockFamily text`,
    `alter table profiles add column pinIds text`,
    ...readingDays,
    `alter table readings add column foodsOffered integer`,
    ...yearWords,
  ],
  rewrites: [upgradeMedicines, adoptLocks, refoldReadings],
};
