const forget = (row: 'old' | 'new'): string =>
  `delete from yearWords where profileId = ${row}.profileId and year = substr(${row}.day, 1, 4);`;

/** Part of version 2. readings/infrastructure/yearWords.ts says how the table is used. */
export const yearWords: readonly string[] = [
  `create table yearWords (profileId text not null references profiles (id) on delete cascade,
    year text not null, words text not null, primary key (profileId, year)) strict`,
  `create trigger wordsAdded after insert on readings when new.searchText is not null
    begin ${forget('new')} end`,
  `create trigger wordsRemoved after delete on readings when old.searchText is not null
    begin ${forget('old')} end`,
  `create trigger wordsChanged after update of profileId, day, searchText on readings
    when (old.profileId, old.day, old.searchText) is not (new.profileId, new.day, new.searchText)
    begin ${forget('old')} ${forget('new')} end`,
];
