const RECORD = `id text not null unique, updatedAt text not null, unsent integer not null default 1`;
const OWNER = `profileId text not null references profiles (id) on delete cascade`;

const INDEX_NEW_TAGS = `
  insert into readingTags
  select new.profileId, value, new.day, new.instant, new.rowKey, new.tags ->> key
  from json_each(new.tagKeys);`;
const UNINDEX_OLD_TAGS = `
  delete from readingTags
  where profileId = old.profileId and tagKey in (select value from json_each(old.tagKeys))
    and day = old.day and instant = old.instant and rowKey = old.rowKey;`;

export const version1: readonly string[] = [
  `create table profiles (${RECORD},
    name text not null, unitGlucose text not null, unitWeight text not null,
    locked integer not null, targets text not null, createdAt text not null) strict`,

  `create table readings (rowKey integer primary key, ${RECORD}, ${OWNER},
    type text not null, day text not null, instant integer not null,
    amount real, secondAmount real, offScale text, context text, meal text, hoursAfter integer,
    takenAt text not null, valuesJson text not null, source text not null, sourceId text,
    tagKeys text not null, tags text not null, tagsUpdatedAt text not null,
    note text, searchText text) strict`,
  `create index readingsByTime on readings (profileId, day, instant)`,
  `create index readingsByType on readings (profileId, type, day, instant)`,
  `create index readingsByText on readings (profileId, day, instant, rowKey, searchText)
    where searchText is not null`,
  `create index readingsUnsent on readings (profileId) where unsent = 1`,

  `create table readingTags (
    profileId text not null, tagKey text not null, day text not null, instant integer not null,
    rowKey integer not null, name text not null,
    primary key (profileId, tagKey, day, instant, rowKey)) strict, without rowid`,
  `create trigger readingAdded after insert on readings when new.tagKeys != '[]'
    begin ${INDEX_NEW_TAGS} end`,
  `create trigger readingChanged after update of profileId, day, instant, tags on readings
    begin ${UNINDEX_OLD_TAGS} ${INDEX_NEW_TAGS} end`,
  `create trigger readingRemoved after delete on readings when old.tagKeys != '[]'
    begin ${UNINDEX_OLD_TAGS} end`,

  `create table tagCounts (profileId text not null, tagKey text not null, uses integer not null,
    primary key (profileId, tagKey)) strict, without rowid`,
  `create trigger tagUsed after insert on readingTags begin
    insert into tagCounts values (new.profileId, new.tagKey, 1)
    on conflict do update set uses = uses + 1; end`,
  `create trigger tagUnused after delete on readingTags begin
    update tagCounts set uses = uses - 1 where profileId = old.profileId and tagKey = old.tagKey;
    delete from tagCounts where profileId = old.profileId and tagKey = old.tagKey and uses = 0; end`,

  `create table medicines (${RECORD}, ${OWNER},
    name text not null, strength text not null, times text not null, days text not null,
    startDate text not null, endDate text, active integer not null, schedules text not null) strict`,
  `create index medicinesByProfile on medicines (profileId)`,

  `create table doseEvents (${RECORD}, ${OWNER},
    medicineId text not null references medicines (id) on delete cascade,
    day text not null, slotId text not null, scheduledAt text not null, status text not null,
    actedAt text, snoozeUntil text) strict`,
  `create index doseEventsByDay on doseEvents (profileId, day)`,
  `create index doseEventsByMedicine on doseEvents (medicineId, day)`,
  `create index doseEventsUnsent on doseEvents (profileId) where unsent = 1`,

  `create table deletions (kind text not null, id text not null, profileId text not null,
    updatedAt text not null, unsent integer not null default 1, primary key (kind, id)) strict`,
  `create index deletionsByProfile on deletions (profileId, kind, unsent)`,
  `create trigger profileRemoved after delete on profiles begin
    delete from deletions where profileId = old.id and kind != 'profiles'; end`,

  `create table localState (key text primary key,
    profileId text references profiles (id) on delete cascade, value text not null) strict`,
];
