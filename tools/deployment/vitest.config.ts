import { defineConfig } from 'vitest/config';

// These need PostgreSQL or SeaweedFS, so each has an npm script of its own. The limits only end a test that hangs.
export default defineConfig({
  test: {
    include: ['tools/deployment/*.test.ts'],
    globalSetup: 'server/test/makeBlankData.ts',
    testTimeout: 180_000,
    hookTimeout: 120_000,
  },
});
