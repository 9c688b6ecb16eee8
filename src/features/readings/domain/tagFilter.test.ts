import { followRenaming, narrowedToTag } from './tagFilter';

const filterOf = (text) => {
  const [[match, ...names], also] = text.split(' + ').map((part) => part.split(' '));
  return { match, names, also };
};

test('a tap on a tag starts a filter', () => {
  expect(narrowedToTag(undefined, 'a')).toEqual(filterOf('any a'));
});

test.each([
  ['any A', 'any A'],
  ['any b', 'all b a'],
  ['all b c', 'all b c a'],
  ['any a b', 'any a'],
  ['any b c', 'any b c + a'],
  ['any a b + c', 'all c a'],
  ['without b', 'without b + a'],
  ['without b + c', 'without b + c a'],
  ['without b + A', 'without b + A'],
])('a tap on tag a narrows “%s” to “%s”', (before, after) => {
  expect(narrowedToTag(filterOf(before), 'a')).toEqual(filterOf(after));
});

test.each([
  ['rename', 'any a', 'any b'],
  ['rename', 'without c + a', 'without c + b'],
  ['merge', 'any a', 'any b'],
  ['merge', 'any b', 'any b'],
  ['merge', 'all a b', 'all b'],
  ['merge', 'without c', 'without c'],
])('a %s of a to b turns “%s” into “%s”, and its Undo turns it back', (does, before, after) => {
  const renaming = { does, tag: 'a', to: 'b' };
  const followed = followRenaming(filterOf(before), renaming);
  expect({ ...followed, beforeMerge: undefined }).toEqual(filterOf(after));
  expect(followRenaming(followed, { ...renaming, undone: true })).toEqual(filterOf(before));
});
