const word = (value: number) => [value & 0xff, (value >> 8) & 0xff];

export const NAN = 0x07ff;
export const PLUS_INFINITY = 0x07fe;
export const MINUS_INFINITY = 0x0802;

export const sfloatOf = (mantissa: number, exponent = 0) =>
  ((exponent & 0xf) << 12) | (mantissa & 0xfff);

function timeBytes(time: string) {
  const [year, ...rest] = time.split(/\D/).map(Number);
  return [...word(year), ...rest];
}

const flagsOf = (...set: unknown[]) =>
  set.reduce<number>((flags, on, bit) => (on ? flags | (1 << bit) : flags), 0);
const given = (value: unknown) => value !== undefined;

/** Numbers are SFLOAT words, which small whole numbers already are. */
export const pressureFrame = ({ sys = 120, dia = 80, kPa, time, pulse, user, status }) =>
  Uint8Array.from([
    flagsOf(kPa, time, given(pulse), given(user), given(status)),
    ...[sys, dia, NAN].flatMap(word),
    ...(time ? timeBytes(time) : []),
    ...(given(pulse) ? word(pulse) : []),
    ...(given(user) ? [user] : []),
    ...(given(status) ? word(status) : []),
  ]);

export const beurerFrame = ({ time, pulse, user, status, ...pressures }) =>
  Uint8Array.from([
    0x56,
    ...pressureFrame({ ...pressures, time }).slice(1),
    ...word(pulse).reverse(),
    user,
    ...word(status).reverse(),
  ]);

export const sugarFrame = ({
  sequence = 1,
  time = '2027-01-05T08:00:00',
  offset,
  mgdl = 100,
  mmol,
  raw = given(mmol) ? sfloatOf(Math.round(mmol * 10), -4) : sfloatOf(mgdl, -5),
  origin = 0x11,
  status,
  contextFollows,
}) =>
  Uint8Array.from([
    flagsOf(given(offset), raw !== null, given(mmol), given(status), contextFollows),
    ...word(sequence),
    ...timeBytes(time),
    ...(given(offset) ? word(offset) : []),
    ...(raw === null ? [] : [...word(raw), origin]),
    ...(given(status) ? word(status) : []),
  ]);

export const contextFrame = ({ sequence = 1, meal, withCarbs }) =>
  Uint8Array.from(
    withCarbs ? [0x83, ...word(sequence), 0, 1, 40, 0xd0, meal] : [0x02, ...word(sequence), meal],
  );

/** Hourly sugar results from 1 November 2026, for a stand-in meter. */
export const sugarResults = (count: number, first = 1) =>
  Array.from({ length: count }, (_, index) => ({
    sequence: first + index,
    time: new Date(Date.UTC(2026, 10, 1, first + index)).toISOString().slice(0, 19),
    mgdl: 80 + ((first + index) % 100),
  }));
