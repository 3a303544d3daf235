function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/app', '<rootDir>/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/test/**/*.test.js'],
    resolver: '<rootDir>/test/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    clearMocks: true,
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // A test renders whole routes, which is slow on a busy machine.
  testTimeout: 60_000,
};
