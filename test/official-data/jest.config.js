const path = require('node:path');

const everyday = require('../../jest.config');

const rootDir = path.dirname(require.resolve('../../jest.config'));

module.exports = {
  ...everyday,
  rootDir,
  testTimeout: 180_000,
  projects: everyday.projects
    .filter((project) => ['node', 'ios'].includes(project.displayName))
    .map((project) => ({
      ...project,
      rootDir,
      testMatch: project.testMatch.map((files) => files.replace('**', 'test/official-data/**')),
      testPathIgnorePatterns: [],
    })),
};
