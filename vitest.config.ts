import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// An embedded database takes seconds to create on a busy machine; the limits only end a test that hangs.
const patience = { testTimeout: 60_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'domain', include: ['domain/**/*.test.ts'] } },
      // These run on the PostgreSQL server at TEST_DATABASE_URL when it is set, and otherwise on the embedded database.
      { test: { name: 'server', include: ['server/**/*.test.ts'], ...patience } },
      {
        resolve: { alias: { '@': fileURLToPath(new URL('mobile', import.meta.url)) } },
        test: { name: 'tools', include: ['tools/**/*.test.ts'], exclude: ['tools/deployment/**'], ...patience },
      },
    ],
  },
});
