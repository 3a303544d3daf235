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
  // The first test of a file also pays for transforming the routes that it renders.
  testTimeout: 60_000,
};
