import { defineConfig } from 'vitest/config';

// The limits only end a test that hangs.
export default defineConfig(({ mode }) => ({
  test: {
    include: ['server/test/faults/*.test.ts'],
    globalSetup: 'server/test/makeBlankData.ts',
    isolate: false,
    testTimeout: mode === 'long' ? 3_600_000 : 180_000,
    hookTimeout: 120_000,
  },
}));
