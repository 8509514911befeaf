import { defineConfig } from 'vitest/config';

export default defineConfig({
  // Some tests start server processes or send bodies of 20 MB.
  test: { include: ['test/**/*.test.ts'], testTimeout: 60_000, restoreMocks: true },
});
