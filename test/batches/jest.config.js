const path = require('node:path');

const oneByOne = require('../../jest.config');

const rootDir = path.dirname(require.resolve('../../jest.config'));

// These replace Expo's modules, which would stay replaced for the rest of a batch.
const folderRunAlone = 'app/src/device';

/** Jest loads the whole app anew for each file that it is given, so it is given a few batches. */
module.exports = {
  ...oneByOne,
  rootDir,
  projects: oneByOne.projects.map((project) => {
    const [files] = project.testMatch;
    return {
      ...project,
      rootDir,
      testMatch: ['<rootDir>/test/batches/batch?.ts', files.replace('**', folderRunAlone)],
      globals: {
        batched: {
          files: files.replace('<rootDir>/', ''),
          ignore: ['**/node_modules', 'test/official-data', folderRunAlone],
          cwd: rootDir,
        },
      },
    };
  }),
};
