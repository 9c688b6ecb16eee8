import fc from 'fast-check';

import { travelTo } from '@test/clock';
import {
  beurerFrame,
  contextFrame,
  MINUS_INFINITY,
  NAN,
  PLUS_INFINITY,
  pressureFrame,
  sfloatOf,
  sugarFrame,
} from '@test/meterFrames';

import { sfloat } from './frameReader';
import { pressureRecord, sugarRecord } from './meterRecord';
import { decodePressure } from './pressureFrame';
import { decodeReply, encodeRequest } from './recordAccess';
import { decodeContext, decodeSugar } from './sugarFrame';
import { SugarStream } from './sugarStream';

const NOW = Date.parse('2027-01-06T12:00:00Z');
const time = '2027-01-05T08:30:15';
const pressure = (fields) =>
  pressureRecord(decodePressure(pressureFrame({ time, ...fields })), NOW);
const sugar = (fields, meal) => sugarRecord(decodeSugar(sugarFrame(fields)), { meal }, NOW);

test.each([
  [sfloatOf(1185, -1), 118.5],
  [sfloatOf(12, 1), 120],
  [sfloatOf(-5), -5],
  [NAN, NaN],
  [0x0800, NaN],
  [0x0801, NaN],
  [PLUS_INFINITY, Infinity],
  [MINUS_INFINITY, -Infinity],
])('SFLOAT %i is %d', (word, value) => expect(sfloat(word)).toBe(value));

describe('pressure', () => {
  test('keeps the meter’s clock time in the phone’s zone', () => {
    travelTo('Asia/Kolkata');
    expect(pressure({ sys: 135, dia: 85, pulse: 72, user: 2 })).toMatchObject({
      values: { sys: 135, dia: 85, pulse: 72 },
      takenAt: '2027-01-05T08:30:15.000+05:30',
      user: 2,
      doubt: undefined,
    });
  });

  test('converts kPa', () => {
    const { values } = pressure({ kPa: true, sys: sfloatOf(173, -1), dia: sfloatOf(107, -1) });
    expect(values).toEqual({ sys: 130, dia: 80 });
  });

  test('reads Beurer’s layout, and a padded standard frame as standard', () => {
    expect(decodePressure(beurerFrame({ time, pulse: 66, user: 1, status: 4 }))).toMatchObject({
      pulse: 66,
      user: 1,
      status: 4,
    });
    const padded = Uint8Array.of(...pressureFrame({ time, pulse: 66, status: 4 }), 0);
    expect(decodePressure(padded)).toMatchObject({ pulse: 66, user: undefined, status: 4 });
  });

  test('a failed measurement is skipped, but a failed pulse alone is left out', () => {
    expect(pressure({ sys: NAN, dia: NAN, status: 0 })).toBe('failed');
    expect(pressure({ sys: 0, dia: 0 })).toBe('failed');
    expect(pressure({ pulse: NAN }).values).toEqual({ sys: 120, dia: 80 });
  });

  test('the cuff’s warnings become the note, and user 255 is nobody', () => {
    expect(pressure({ status: 0b1000_0101, user: 255 })).toMatchObject({
      note: 'The cuff reported movement, an irregular pulse.',
      user: undefined,
    });
  });

  test.each([
    [undefined, 'noClock'],
    ['0-01-05T08:00:00', 'noClock'],
    ['2026-02-30T08:00:00', 'noClock'],
    ['2027-01-06T12:06:00', 'future'],
    ['2027-01-06T12:04:00', undefined],
    ['2015-01-01T00:00:00', 'longAgo'],
    ['2025-06-01T00:00:00', undefined],
  ])('the time %s raises the doubt %s', (clock, doubt) => {
    expect(pressure({ time: clock }).doubt).toBe(doubt);
  });
});

describe('sugar', () => {
  test('goes by the unit flag', () => {
    expect(sugar({ mgdl: 126 }).values).toEqual({ mgdl: 126 });
    expect(sugar({ mmol: 5.6 }).values).toEqual({ mgdl: 100.8 });
  });

  test.each([
    [1000, '2027-01-06T00:40:00.000+00:00'],
    [-490, '2027-01-04T23:50:00.000+00:00'],
  ])('adds an offset of %i minutes', (offset, takenAt) => {
    expect(sugar({ offset }).takenAt).toBe(takenAt);
  });

  test.each([
    [{ raw: PLUS_INFINITY }, 'HI'],
    [{ mgdl: 600, status: 1 << 5 }, 'HI'],
    [{ raw: MINUS_INFINITY }, 'LO'],
    [{ raw: NAN, status: 1 << 6 }, 'LO'],
  ])('%j is %s', (fields, offScale) => expect(sugar(fields).values).toEqual({ offScale }));

  test.each([
    [{ origin: 0x1a }, 'control'],
    [{ origin: 0x41 }, 'control'],
    [{ raw: NAN }, 'failed'],
    [{ raw: null }, 'failed'],
    [{ status: 0b110_0000 }, 'failed'],
    ...[1, 2, 3, 4, 7, 8, 9, 10].map((bit) => [{ status: 1 << bit }, 'failed']),
  ])('%j is skipped as %s', (fields, skip) => expect(sugar(fields)).toBe(skip));

  test('a low battery changes nothing, and a clock fault raises a doubt', () => {
    expect(sugar({ status: 1 })).toMatchObject({ values: { mgdl: 100 }, doubt: undefined });
    expect(sugar({ status: 1 << 11 }).doubt).toBe('noClock');
  });

  test('the meal byte gives the context, or reveals ketones', () => {
    expect([1, 2, 3, 4, 5, 9].map((meal) => sugar({}, meal).context)).toEqual([
      'beforeMeal',
      'afterMeal',
      'fasting',
      'random',
      'bedtime',
      undefined,
    ]);
    expect(sugar({ mmol: 1.5 }, 6)).toBe('ketone');
    expect(decodeContext(contextFrame({ sequence: 300, meal: 2, withCarbs: true }))).toEqual({
      sequence: 300,
      meal: 2,
    });
  });

  test('a context that overtakes its measurement is still joined', () => {
    const stream = new SugarStream();
    expect(stream.addContext(contextFrame({ meal: 6 }), NOW)).toEqual([]);
    expect(stream.addMeasurement(sugarFrame({ contextFollows: true }), NOW)).toEqual(['ketone']);
  });
});

test('commands carry no padding, and "no records" is no failure', () => {
  expect([...encodeRequest('count')]).toEqual([4, 1]);
  expect([...encodeRequest('records', 258)]).toEqual([1, 3, 1, 2, 1]);
  expect(decodeReply(Uint8Array.of(5, 0, 0xe8, 3)).count).toBe(1000);
  expect(decodeReply(Uint8Array.of(6, 0, 1, 6))).toEqual({ to: 'records', succeeded: true });
  expect(decodeReply(Uint8Array.of(6, 0, 4, 2))).toEqual({ to: 'count', succeeded: false });
});

describe('on any bytes', () => {
  const anyBytes = fc.uint8Array({ maxLength: 24, size: 'max' });
  const lengthFor = (flags, base, sizes) =>
    sizes.reduce((length, size, bit) => length + (flags & (1 << bit) ? size : 0), base);

  test('a frame is decoded exactly when it is as long as its flags say', () => {
    fc.assert(
      fc.property(anyBytes, (bytes) => {
        const fits = (base, sizes) => bytes.length >= lengthFor(bytes[0], base, sizes);
        expect(Boolean(decodePressure(bytes))).toBe(fits(7, [0, 7, 2, 1, 2]));
        expect(Boolean(decodeSugar(bytes))).toBe(fits(10, [2, 3, 0, 2]));
        expect(Boolean(decodeContext(bytes))).toBe(fits(3, [3, 1, 0, 0, 0, 0, 0, 1]));
        expect(decodeReply(bytes.slice(0, 3))).toBeUndefined();
      }),
      { numRuns: 2000 },
    );
  });

  test('noise never passes for a dated reading', () => {
    fc.assert(
      fc.property(anyBytes, (bytes) => {
        const [cuff, meter] = [decodePressure(bytes), decodeSugar(bytes)];
        const records = [
          cuff && pressureRecord(cuff, NOW),
          meter && sugarRecord(meter, undefined, NOW),
        ];
        expect(records.filter((record) => record?.values && !record.doubt)).toEqual([]);
      }),
      { numRuns: 2000 },
    );
  });

  test('what is built is read back, and no part of it is', () => {
    const number = fc.integer({ min: 30, max: 220 });
    const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined });
    const fields = fc.record({
      sys: number,
      dia: number,
      pulse: maybe(number),
      user: maybe(fc.nat(254)),
      status: maybe(fc.nat(0xffff)),
    });
    fc.assert(
      fc.property(fields, number, (cuff, mgdl) => {
        const frames = new Map([
          [decodePressure, pressureFrame({ ...cuff, time })],
          [decodeSugar, sugarFrame({ mgdl, offset: 0, status: cuff.status })],
        ]);
        expect(decodePressure(frames.get(decodePressure))).toMatchObject({ ...cuff, time });
        expect(decodeSugar(frames.get(decodeSugar)).sample.value).toBe(mgdl);
        for (const [decode, frame] of frames) {
          expect([...frame.keys()].filter((length) => decode(frame.slice(0, length)))).toEqual([]);
        }
      }),
    );
  });
});
