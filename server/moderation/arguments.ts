import { existsSync } from 'node:fs';
import path from 'node:path';

/** The command's one argument. npm changes to the package, so it is resolved from `INIT_CWD`. */
export function getPathArgument(usage: string): string {
  const argument = process.argv[2];
  if (!argument) {
    console.error(`Usage: ${usage}`);
    process.exit(2);
  }
  const candidates = [path.resolve(process.env.INIT_CWD ?? '.', argument), path.resolve(argument)];
  const existingPath = candidates.find((candidate) => existsSync(candidate));
  if (!existingPath) {
    console.error(`${argument} does not exist`);
    process.exit(2);
  }
  return existingPath;
}
