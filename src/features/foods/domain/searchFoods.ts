import { foldForSearch, searchWords } from '@/shared/utils/text';

import { everydayName, type Food } from './food';

/** In this order, these undo a plural and the ways of writing one Indian sound in Latin letters. */
const RESPELLINGS: [RegExp, string][] = [
  [/['\-,]/g, ''],
  [/(\w{3})s\b/g, '$1'],
  [/([io])e\b/g, '$1'],
  [/([bdgjkpt])h/g, '$1'],
  [/ee|y/g, 'i'],
  [/oo/g, 'u'],
  [/w/g, 'v'],
  [/(\w)\1+/g, '$1'],
  [/\bbir/g, 'br'],
];

const bySound = (folded: string): string =>
  RESPELLINGS.reduce((text, [written, as]) => text.replace(written, as), folded);

const squeezed = (text: string): string => text.replaceAll(' ', '');

interface Spellings {
  written: string[];
  spoken: string[];
}

const spellings = new WeakMap<Food, Spellings>();

function spellingsOf(food: Food): Spellings {
  const known = spellings.get(food);
  if (known) return known;
  const written = [food.name, ...food.otherNames].map(foldForSearch);
  // "Egg, boiled" is also plain "egg".
  const spoken = [...written, written[0]?.split(',')[0] ?? ''].map(bySound);
  spellings.set(food, { written, spoken });
  return { written, spoken };
}

/** The foods that hold every word, as written or as it sounds. The closest come first. */
export function searchFoods(foods: readonly Food[], query: string): Food[] {
  const words = searchWords(query);
  const phrase = words.join(' ');
  const sounds = bySound(phrase).split(' ');
  const sound = sounds.join('');

  function rankOf(food: Food): number {
    const { written, spoken } = spellingsOf(food);
    const text = [...written, foldForSearch(food.region)].join('\n');
    const spokenText = ` ${spoken.join(' ')}`;
    return [
      written[0] === phrase,
      squeezed(spoken.at(-1) ?? '') === sound,
      spoken.some((name) => squeezed(name) === sound),
      written[0]?.startsWith(phrase),
      words.every((word) => text.includes(word)),
      sound !== '' && sounds.every((start) => spokenText.includes(` ${start}`)),
    ].indexOf(true);
  }

  return foods
    .map((food) => ({ food, rank: rankOf(food) }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank)
    .map(({ food }) => food);
}

/** The food's everyday name, and any other by which a search's folded words found it: "chapati (roti)". */
export function nameFound(food: Food, words: readonly string[]): string {
  const name = everydayName(food);
  const sought = words.filter((word) => !name.includes(word));
  const other = food.otherNames.find((one) =>
    sought.some((word) => foldForSearch(one).includes(word)),
  );
  return other ? `${name} (${other})` : name;
}
