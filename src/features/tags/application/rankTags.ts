import type { LoggedReading } from '@/features/readings/domain/reading';
import type { Owner } from '@/features/readings/infrastructure/filterSql';
import { findReadings } from '@/features/readings/infrastructure/readingQueries';
import type { Db } from '@/shared/db/tables';

import { highestFirst, MEASURES, MIN_RANKED, type Measure, type Ranking } from '../domain/ranking';
import { countedFor, spreadsByTag, type RankingQuestion } from '../infrastructure/rankingQueries';

export async function rankTags(db: Db, owner: Owner, question: RankingQuestion): Promise<Ranking> {
  const [all, ...every] = await spreadsByTag(db, owner, question);
  const tags = every.filter(({ count }) => count >= MIN_RANKED).sort(highestFirst);
  return { measure: question.measure, all, tags, unranked: every.length - tags.length };
}

/** Until a measure is chosen: the first that ranks a tag, or else the first that has readings. */
export async function firstRanking(
  db: Db,
  owner: Owner,
  filter: RankingQuestion['filter'],
): Promise<Ranking> {
  const tried: Ranking[] = [];
  for (const measure of Object.keys(MEASURES) as Measure[]) {
    const ranking = await rankTags(db, owner, { measure, filter });
    if (ranking.tags.length > 0) return ranking;
    tried.push(ranking);
  }
  return tried.find(({ all }) => all.count > 0) ?? (tried[0] as Ranking);
}

export interface CountedReading {
  reading: LoggedReading;
  /** Set when the tags are ranked by it. */
  rise?: number;
}

/** The newest of the readings behind a tag's row. */
export async function readingsBehind(
  db: Db,
  owner: Owner,
  question: RankingQuestion,
  page: { key: string; limit: number },
): Promise<CountedReading[]> {
  const counted = await countedFor(db, owner, question, page);
  const figures = new Map(counted.map(({ id, figure }) => [id, figure ?? undefined]));
  return (await findReadings(db, owner.id, [...figures.keys()])).map((reading) => ({
    reading,
    rise: question.measure === 'rise' ? figures.get(reading.id) : undefined,
  }));
}
