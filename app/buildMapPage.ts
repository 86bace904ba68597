import { boundaryZoom, pictureZooms } from '@notebook/domain/api/map';
import { buildSync } from 'esbuild';
import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const folder = join(__dirname, 'map-page');

function bundle(file: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [join(folder, file)],
    bundle: true,
    minify: true,
    write: false,
    target: ['chrome90', 'safari16'],
    loader: { '.png': 'empty' },
    define: { ZOOMS: JSON.stringify({ ...pictureZooms, boundaries: boundaryZoom }) },
  });
  return outputFiles.map(({ text }) => text).join('');
}

const script = bundle('main.ts');
const scriptHash = createHash('sha256').update(script).digest('base64');
const policy = `default-src 'none'; img-src data:; style-src 'unsafe-inline'; script-src 'sha256-${scriptHash}'; base-uri 'none'; form-action 'none'`;

const html = `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">
<style>${bundle('page.css')}</style>
<div id="map"></div>
<script>${script}</script>`;

mkdirSync(join(folder, 'dist'), { recursive: true });
writeFileSync(
  join(folder, 'dist/html.ts'),
  `export const html: string = ${JSON.stringify(html)};\n`,
);
