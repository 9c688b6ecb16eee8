import { z } from 'zod';

import { checked, listSchema, stampSchema, textSchema } from './schemas';

it.each([
  ['A value is missing', z.object({ name: z.string() }), {}],
  ['The text is too long', textSchema(2), 'abc'],
  ['The text is too long', listSchema(textSchema(2), 5), ['abc']],
  ['The number is too small', z.number().positive(), 0],
  ['The date or time cannot be read', stampSchema, 'yesterday'],
  ['The app cannot read this value', z.enum(['kg', 'lb']), 'stone'],
  ['Give a name', z.string().min(1, 'Give a name'), ''],
])('refuses a record with "%s"', (message, schema, input) => {
  expect(() => checked(schema, input)).toThrow(new Error(message));
});
