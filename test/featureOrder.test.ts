import { execFileSync } from 'node:child_process';

const CASES = [
  ['sync/ui/a.ts', "import '@/features/readings/domain/reading';", undefined],
  ['sync/ui/a.ts', "import '../../readings/domain/reading';", undefined],
  ['meters/ui/a.ts', "import '@/features/health/domain/healthLink';", /features before it/],
  ['meters/ui/a.ts', "import '../../health/domain/healthLink';", /features before it/],
  ['meters/ui/a.ts', "export * from '../../health/domain/healthLink';", /features before it/],
  ['meters/ui/a.ts', "void import('@/features/health/domain/healthLink');", /features before it/],
  ['home/ui/a.ts', "import '@/app/routes';", /app layer/],
  ['../shared/a.ts', "import '@/features/readings/domain/reading';", /no business rules/],
  ['unlisted/ui/a.ts', 'export {};', /its place/],
];

// ESLint loads its config with `import()`, which jest cannot run.
const LINT_EACH = `
  const eslint = new (require('eslint').ESLint)();
  const lint = async ([file, code]) => {
    const [{ messages }] = await eslint.lintText(code, { filePath: 'src/features/' + file });
    return messages.map(({ message }) => message);
  };
  Promise.all(${JSON.stringify(CASES)}.map(lint)).then((all) => console.log(JSON.stringify(all)));`;

test('ESLint holds the order of the features, however an import is written', () => {
  expect(JSON.parse(execFileSync(process.execPath, { input: LINT_EACH }))).toEqual(
    CASES.map(([, , complaint]) => (complaint ? [expect.stringMatching(complaint)] : [])),
  );
});
