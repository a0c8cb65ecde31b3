import type { KnipConfig } from 'knip';

export default {
  workspaces: {
    '.': {
      // npm passes no overrides to an installer, so this version of Fastify's own dependency is listed. axios is the
      // app's copy, whose adapter a test replaces.
      ignoreDependencies: ['light-my-request', 'axios'],
      // `npm run example:types` writes it.
      ignoreUnresolved: ['./openapi'],
    },
    domain: { includeEntryExports: true },
    // Metro picks a file's web twin by its name.
    mobile: { entry: ['**/*.web.{ts,tsx}'] },
  },
  ignoreBinaries: ['prlimit'],
  // Vitest reads this path from the root, and knip from the folder of the configuration.
  ignoreUnresolved: ['server/test/makeBlankData.ts'],
} satisfies KnipConfig;
