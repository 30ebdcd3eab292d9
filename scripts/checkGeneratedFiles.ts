import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { runCommand } from './runCommand';

const listFiles = (directory: string) =>
  readdirSync(directory)
    .filter((name) => name.includes('.'))
    .map((name) => `${directory}/${name}`);

function hashGeneratedFiles(): Record<string, string> {
  const paths = [
    'server/openapi.json',
    ...listFiles('src/api/generated'),
    ...listFiles('server/migrations'),
  ];
  return Object.fromEntries(paths.map((path) => [path, hash('sha256', readFileSync(path))]));
}

const previousHashes = hashGeneratedFiles();
runCommand('npm', ['run', 'generate:api']);
runCommand('npm', ['--prefix', 'server', 'run', 'generate:migration']);
assert.deepEqual(
  hashGeneratedFiles(),
  previousHashes,
  'Generated files were outdated and have been rewritten; commit them',
);
console.log('Generated files are up to date');
