import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{backend,schemas,scripts,dev/backend,tests/server}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
