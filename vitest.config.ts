import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// An embedded database takes seconds to create on a busy machine; the limits only end a test that hangs.
const patience = { testTimeout: 60_000, hookTimeout: 120_000 };

// Server tests share their loaded modules, which saves a second a file. This one cannot.
const mocksModules = 'server/src/platform/database/openEmbedded.test.ts';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'domain', include: ['domain/**/*.test.ts'], isolate: false } },
      // These run on the PostgreSQL server at TEST_DATABASE_URL when it is set, and otherwise on the embedded database.
      {
        test: {
          name: 'server',
          include: ['{server,examples}/**/*.test.ts'],
          exclude: [mocksModules, 'server/test/faults/**'],
          globalSetup: 'server/test/makeBlankData.ts',
          isolate: false,
          ...patience,
        },
      },
      {
        resolve: { alias: { '@': fileURLToPath(new URL('mobile', import.meta.url)) } },
        test: {
          name: 'tools',
          include: ['tools/**/*.test.ts', mocksModules],
          exclude: ['tools/deployment/**'],
          ...patience,
        },
      },
    ],
  },
});
