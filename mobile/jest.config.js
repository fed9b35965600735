const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// A zone far from Asia/Tashkent exposes any use of the device's local time.
process.env.TZ = 'America/Los_Angeles';

// Rendering allocates many short-lived objects; a larger young generation makes workers faster.
process.env.NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,plugins,test}/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpJest.ts'],
    // Node's build of axios sends real HTTP requests to the in-memory API server.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    // Babel has nothing to convert in the libraries' CommonJS builds.
    transformIgnorePatterns: [...transformIgnorePatterns, '/lib/commonjs/.+\\.js$'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: 2,
  // A worker's heap grows with each file, and Jest allows it only 500 ms to exit.
  workerIdleMemoryLimit: '600MB',
  testTimeout: 60_000,
};
