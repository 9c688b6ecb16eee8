import { searchWords } from '@/shared/utils/text';

/** "asha" and "Asha Rao" may be one person; "Mr Rao" and "Mr Singh" are not. */
export function mayBeSamePerson(a: { name: string }, b: { name: string }): boolean {
  const others = searchWords(b.name);
  return searchWords(a.name).every(
    (word, place) => place >= others.length || word === others[place],
  );
}
