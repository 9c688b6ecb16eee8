import { oneRunAtATime } from './oneRunAtATime';

const aTurn = () => new Promise((resolve) => setTimeout(resolve));

function heldWork() {
  const runs = [];
  const run = oneRunAtATime(
    (input) => new Promise((finish, fail) => runs.push({ input, finish, fail })),
  );
  return { run, runs, inputs: () => runs.map(({ input }) => input) };
}

test('calls during a run wait for it, and share one more run for each input', async () => {
  const { run, runs, inputs } = heldWork();
  void run('a');
  await aTurn();
  const later = [run('a'), run('b'), run('a')];
  await aTurn();
  expect(inputs()).toEqual(['a']);
  for (const index of [0, 1, 2]) {
    runs[index].finish();
    await aTurn();
  }
  await Promise.all(later);
  expect(inputs()).toEqual(['a', 'a', 'b']);
});

test('a failure goes to its own caller, and the next run still comes', async () => {
  const { run, runs } = heldWork();
  const first = run('a');
  await aTurn();
  const second = run('a');
  runs[0].fail(new Error('Disk full'));
  await expect(first).rejects.toThrow('Disk full');
  await aTurn();
  runs[1].finish();
  await expect(second).resolves.toBeUndefined();
});
