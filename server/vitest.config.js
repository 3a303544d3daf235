import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.js'],
    globalSetup: 'test/support/global-setup.js',
    setupFiles: 'test/support/matchers.js',
    // Every test has its own server and database, so files can share the loaded modules.
    isolate: false,
    // The default leaves one core free, which on two cores would run the files one at a time.
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
