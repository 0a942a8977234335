import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,backend}/**/*.test.ts'],
    // Limits against a hang, wide enough for a loaded machine.
    testTimeout: 120_000,
    hookTimeout: 180_000,
  },
});
