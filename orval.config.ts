import { defineConfig } from 'orval';

export default defineConfig({
  footlight: {
    input: { target: './server/openapi.json', validation: false },
    output: {
      target: './src/api/generated/api.ts',
      mode: 'tags',
      client: 'axios-functions',
      clean: true,
      override: {
        header: () => [
          'Generated from server/openapi.json by `npm run generate:api`. Do not edit.',
        ],
        mutator: { path: './src/api/client.ts', name: 'sendRequest' },
      },
    },
  },
});
