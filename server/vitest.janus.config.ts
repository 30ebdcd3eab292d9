import { defineConfig } from 'vitest/config';
import baseConfig from './vitest.config.js';

export default defineConfig({
  test: {
    ...baseConfig.test,
    include: ['src/**/*.janus.test.ts', 'src/features/rooms/rooms.test.ts'],
    exclude: [],
    globalSetup: ['test/global-setup.ts', 'test/janus-setup.ts'],
  },
});
