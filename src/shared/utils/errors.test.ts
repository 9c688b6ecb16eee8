import { explainError } from './errors';

it('keeps a library’s words off the screen, and in the log', () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const error = new Error('Error code 14: unable to open file:///data/logbook.db');
  expect(explainError(error)).toBe(
    'Something went wrong. Try again, and if it keeps happening, close the app and open it again.',
  );
  expect(warn).toHaveBeenCalledWith(error);
  warn.mockRestore();
});
