import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { exportExpoProject } from './expoCli';
import { root } from './root';

const project = join(root, 'app');

// A source map names each file by its path from the repository's top folder.
const entryPoint = '/app/index.ts';
const notForPhones = [
  /^\/(dev|test|server|bench)\//,
  /^\/(app|catalogue|domain)\/src\/.*\.test\.tsx?$/,
  /\/node_modules\/(sql\.js|better-sqlite3|idb-keyval|react-native-web|react-dom)\//,
];

function checkBundle(platform: string): void {
  const folder = join(project, 'dist/_expo/static/js', platform);
  const mapName = readdirSync(folder).find((name) => name.endsWith('.map'));
  if (mapName === undefined) throw new Error(`The ${platform} bundle has no source map`);

  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(join(folder, mapName), 'utf8'),
  );
  if (!sources.includes(entryPoint)) throw new Error(`The ${platform} bundle lacks ${entryPoint}`);

  const strays = sources.filter((source) => notForPhones.some((pattern) => pattern.test(source)));
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds:\n${strays.join('\n')}`);

  const megabytes = statSync(join(folder, mapName.replace(/\.map$/, ''))).size / 1e6;
  console.log(`${platform}: ${sources.length} modules, ${megabytes.toFixed(1)} MB, no stand-in`);
}

async function check(): Promise<void> {
  // The Hermes compiler has no build for Linux on Arm.
  const canCompile = !(process.platform === 'linux' && process.arch === 'arm64');
  await exportExpoProject(project, ['--source-maps', ...(canCompile ? [] : ['--no-bytecode'])]);

  checkBundle('android');
  checkBundle('ios');
}

void check();
