import fc from 'fast-check';

import { fileName } from './outgoingFile';

const DATES = 'readings 2026-12-08 to 2027-01-06';

it.each([
  ['Mum [old]', 'Mum-old'],
  ['आशा राव', 'आशा-राव'],
  ['{A}^`b|', 'A-b'],
  ['../Zoë 👵', 'Zoë'],
])('names the file of %s', (name, start) =>
  expect(fileName(`${name} ${DATES}`, 'csv')).toBe(
    `${start}-readings-2026-12-08-to-2027-01-06.csv`,
  ),
);

it('gives any name a file that Android and iOS accept, with its dates', () =>
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), (name) => {
      const file = fileName(`${name}${'𠀀'.repeat(name.length % 80)} ${DATES}`, 'pdf');
      expect(file).toMatch(/^[\p{L}\p{M}\p{N}-]*readings-2026-12-08-to-2027-01-06\.pdf$/u);
      expect(Buffer.byteLength(file)).toBeLessThanOrEqual(255);
    }),
  ));
