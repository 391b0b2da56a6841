const [nodeProject] = require('./jest.config.cjs').projects;

module.exports = {
  ...nodeProject,
  displayName: 'interop',
  testMatch: ['**/test/interop/**/*.test.js'],
  testPathIgnorePatterns: ['/node_modules/'],
  testTimeout: 300_000,
};
