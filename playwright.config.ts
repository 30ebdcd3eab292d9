import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';
import { API_PORT, API_URL, APP_PORT, CONTEXT_OPTIONS } from './e2e/support/environment';

const executablePath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser || command -v google-chrome')
    .toString()
    .trim();

const buildLaunchOptions = ({ cameraFrameRate }: { cameraFrameRate: number }) => ({
  executablePath,
  args: [
    `--use-fake-device-for-media-stream=fps=${cameraFrameRate}`,
    '--autoplay-policy=no-user-gesture-required',
    '--disable-gpu',
  ],
});

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: Number(process.env.E2E_WORKERS ?? 2),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    ...CONTEXT_OPTIONS,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // Software encoding and drawing of video is most of the cost of a test with a room.
    launchOptions: buildLaunchOptions({ cameraFrameRate: 5 }),
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.capture.ts' },
    {
      name: 'bench',
      testDir: 'e2e/janus',
      testMatch: '*.bench.ts',
      use: { launchOptions: buildLaunchOptions({ cameraFrameRate: 24 }) },
    },
  ],
  webServer: [
    {
      command: 'npx tsx dev/main.ts --reset --database-suffix e2e',
      cwd: 'server',
      env: { PORT: String(API_PORT) },
      url: `${API_URL}/health`,
      timeout: 240_000,
    },
    {
      command: `serve dev/dist --single --no-clipboard --no-compression --listen ${APP_PORT}`,
      port: APP_PORT,
      env: { NO_UPDATE_CHECK: '1' },
    },
  ],
});
