// Lets every npm script work on a fresh clone, and again after the dependencies change.
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const LOCK = 'package-lock.json';
const STAMP = 'node_modules/.installed-lock';
const lockHash = () => createHash('sha256').update(readFileSync(LOCK)).digest('hex');

if (!existsSync(LOCK) || !existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== lockHash()) {
  // An `npm pack` archive has no lock file.
  const command = existsSync(LOCK) ? 'ci' : 'install';
  console.log('Installing dependencies…');
  execSync(`npm ${command} --include=dev --no-audit --no-fund --loglevel=error`, {
    stdio: 'inherit',
  });
  writeFileSync(STAMP, lockHash());
}
