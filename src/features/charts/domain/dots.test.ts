import { namedOffScale } from './dots';

test('of a crowd of LOs only the first is named, whatever HI is near', () => {
  const points = [
    { minute: 10, offScale: 'LO' },
    { minute: 20, offScale: 'HI' },
    { minute: 30, offScale: 'LO' },
    { minute: 60, offScale: 'LO' },
    { minute: 90, amount: 100 },
    { minute: 100, offScale: 'LO' },
  ];
  expect([...namedOffScale(points, 40)].map(({ minute }) => minute)).toEqual([20, 10, 100]);
});
