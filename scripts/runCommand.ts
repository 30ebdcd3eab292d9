import { execFileSync, type ExecFileSyncOptions } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Throws when the command fails. Its standard output is discarded. */
export function runCommand(
  program: string,
  args: string[],
  options: ExecFileSyncOptions = {},
): void {
  execFileSync(program, args, { stdio: ['ignore', 'ignore', 'inherit'], ...options });
}

/** Deleted when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'footlight-'));
  process.once('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
