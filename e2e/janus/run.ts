import { spawnSync } from 'node:child_process';
import { startJanus } from '../../server/test/janus';

function runCommand(command: string, environment: Record<string, string> = {}): boolean {
  const env = { ...process.env, ...environment };
  return spawnSync(command, { shell: true, stdio: 'inherit', env }).status === 0;
}

async function runBrowserTests(): Promise<boolean> {
  const janus = await startJanus();
  try {
    return runCommand('npm run test:e2e -- --grep @room', janus.environment);
  } finally {
    await janus.stop();
  }
}

// The server's tests start their own Janus.
async function runTests(): Promise<void> {
  const hasPassed = runCommand('npm --prefix server run test:janus') && (await runBrowserTests());
  process.exitCode = hasPassed ? 0 : 1;
}

void runTests();
