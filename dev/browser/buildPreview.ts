import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { exportExpoProject } from '../expoCli';
import { root } from '../root';

const project = join(root, 'dev/preview');
const output = join(project, 'dist');
const fingerprintFile = join(output, 'sources.sha256');

const sourceFolders = ['app/src', 'app/assets', 'catalogue/src', 'domain/src', 'dev/preview'];
const sourceFiles = [
  'app/map-page/dist/html.ts',
  'package-lock.json',
  'app/package.json',
  'dev/ports.ts',
  'dev/district/ground.ts',
];
const notBundled = /^(dist|node_modules|\.expo)$|\.test\.tsx?$/;

/** Answers with the folder of the built preview, which is built again only when a source changed. */
export async function buildPreview(): Promise<string> {
  const fingerprint = fingerprintSources();
  if (existsSync(fingerprintFile) && readFileSync(fingerprintFile, 'utf8') === fingerprint) {
    return output;
  }

  console.log('Building the preview…');
  // Unminified code builds sooner, and its stack traces can be read. Metro's cache leaves few
  // files to compile, so more workers would spend their time starting Babel.
  await exportExpoProject(project, ['--platform', 'web', '--no-minify', '--max-workers', '1']);
  writeFileSync(fingerprintFile, fingerprint);
  return output;
}

function fingerprintSources(): string {
  const files = [
    ...sourceFiles.map((file) => join(root, file)),
    ...sourceFolders.flatMap((folder) => filesUnder(join(root, folder))),
  ];

  const hash = createHash('sha256');
  for (const file of files) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

function filesUnder(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter((entry) => !notBundled.test(entry.name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesUnder(path) : [path];
    });
}
