const { readdirSync } = require('node:fs');

function foldersIn(root) {
  return readdirSync(root, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
}

/** Each folder may import those after it in the list, and none before it. */
function layers(root, folders) {
  const unlisted = foldersIn(root).filter((folder) => !folders.includes(folder));
  if (unlisted.length > 0) throw new Error(`List ${root}/${unlisted[0]} in eslint.layout.js`);

  return folders.slice(1).map((folder, index) => ({
    target: `${root}/${folder}`,
    from: folders.slice(0, index + 1).map((higher) => `${root}/${higher}`),
  }));
}

const workspaces = [
  { target: './domain', from: ['./catalogue', './app', './server'] },
  { target: './catalogue', from: ['./app', './server'] },
  { target: './app', from: './server' },
  { target: './server', from: './app' },
  {
    target: ['./domain', './catalogue', './app', './server'],
    from: ['./dev', './test', './bench'],
  },
];

const domain = layers('./domain/src', [
  'enclosures',
  'api',
  'client-lists',
  'plot-lists',
  'siex',
  'checks',
  'slips',
  'treatments',
  'plans',
  'notebook',
  'access',
  'rows',
  'papers',
  'stock',
  'messages',
  'monitoring',
  'incidents',
  'recommendations',
  'records',
  'photos',
  'outlines',
  'farms',
  'catalogue',
  'crops',
  'codes',
  'values',
]);

const app = [
  ...layers('./app/src', [
    'device',
    'shell',
    'features',
    'assistant',
    'components',
    'forms',
    'reports',
    'describe',
    'catalogue',
    'map',
    'review',
    'sync',
    'database',
    'errors',
    'api',
    'ui',
    'i18n',
    'services',
  ]),
  // Only the phone's entry point, outside `src`, chooses the device's services.
  { target: './app/src/*.{ts,tsx}', from: './app/src/device' },
  ...foldersIn('./app/src/features').map((feature) => ({
    target: `./app/src/features/${feature}`,
    from: './app/src/features',
    except: [`./${feature}`],
    message: 'Features meet only in the shell.',
  })),
  {
    target: ['./app/src/reports', './app/src/describe'],
    from: ['catalogue', 'review', 'sync', 'database', 'api', 'services'].map(
      (folder) => `./app/src/${folder}`,
    ),
    message: 'These are pure: hand them the rows.',
  },
];

const server = [
  ...layers('./server/src', [
    'commands',
    'features',
    'queues',
    'register',
    'processes',
    'disk',
    'http',
    'database',
    'external',
  ]),
  ...layers('./server/src/features', [
    'backup',
    'tidying',
    'account',
    'auth',
    'farms',
    'teams',
    'invites',
    'sync',
    'alerts',
    'photos',
    'catalogue-history',
    'catalogue',
    'plot-lists',
    'map',
    'support',
    'tutorials',
    'health',
  ]),
  {
    target: foldersIn('./server/src').map((folder) => `./server/src/${folder}`),
    from: ['./server/src/main.ts', './server/src/createServer.ts'],
  },
  {
    target: ['./server/src/database', './server/src/external'],
    from: './server/src/services.ts',
    message: 'The services are made of these folders.',
  },
  {
    target: foldersIn('./server/src')
      .filter((folder) => !['commands', 'external'].includes(folder))
      .map((folder) => `./server/src/${folder}`),
    from: './server/src/external',
    except: ['./mailer.ts', './mapSource.ts', './pushSender.ts'],
    message: 'Only an entry point chooses who is called outside the server.',
  },
];

module.exports = { importZones: [...workspaces, ...domain, ...app, ...server] };
