const SAME_DAY = `profileId = old.profileId and type = old.type and day = old.day`;

const measurement = (row: string): string =>
  ['profileId', 'type', 'takenAt', 'valuesJson', 'context', 'meal', 'hoursAfter']
    .map((column) => `${row}.${column}`)
    .join();

const COUNT_NEW = `
  insert into readingDays values (new.profileId, new.type, new.day, 1, null)
  on conflict do update set count = count + 1, rules = null;`;
const UNCOUNT_OLD = `
  update readingDays set count = count - 1, rules = null where ${SAME_DAY};
  delete from readingDays where ${SAME_DAY} and count = 0;`;

/** Part of version 2. readings/infrastructure/subtotalsSql.ts says how the two tables are used. */
export const readingDays: readonly string[] = [
  `create table readingDays (profileId text not null, type text not null, day text not null,
    count integer not null, rules text, primary key (profileId, type, day)) strict, without rowid`,
  `insert into readingDays select profileId, type, day, count(*), null from readings group by 1, 2, 3`,
  `create index crowdedDays on readingDays (profileId, type, rules) where count > 48`,
  `create trigger dayGainedReading after insert on readings begin ${COUNT_NEW} end`,
  `create trigger dayLostReading after delete on readings begin ${UNCOUNT_OLD} end`,
  `create trigger dayChanged after update of takenAt, valuesJson, profileId on readings
    when (${measurement('old')}) is not (${measurement('new')}) begin ${UNCOUNT_OLD} ${COUNT_NEW} end`,

  `create table daySubtotals (profileId text not null, type text not null, day text not null,
    hour integer, context text, meal text, hoursAfter integer, offScale text,
    category text, standing text, danger text,
    count integer not null, measured integer not null, sum real not null, squares real not null,
    secondSum real, lowest real, highest real, minutes real not null,
    firstInstant integer not null, lastInstant integer not null) strict`,
  `create index daySubtotalsByDay on daySubtotals (profileId, type, day, hour)`,
  `create trigger subtotalsOutdated after update of rules on readingDays when old.rules is not null
    begin delete from daySubtotals where ${SAME_DAY}; end`,
];
