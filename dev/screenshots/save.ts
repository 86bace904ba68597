import type { Language } from '@notebook/domain/values/language';
import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Browser } from 'playwright-core';

import { type PhoneOptions, screens } from '../browser/browserPhone';
import { buildPreview } from '../browser/buildPreview';
import { launchChromium } from '../browser/chromium';
import { withApp } from '../browser/withApp';
import { root } from '../root';
import { drawContactSheets, type Shot } from './contactSheets';
import { type Options, readOptions, toursFolder } from './options';
import type { Tour } from './tour';

type Job = PhoneOptions & { name: string; folder: string };

function folderFor(language: Language, { small, dark, largeText }: Options): string {
  const parts = [language, small && 'small', dark && 'dark', largeText && 'large-text'];
  return join(root, 'screenshots', parts.filter(Boolean).join('-'));
}

/** Also removes the tour's earlier pictures, so that none outlives its step. */
function replacePictures(folder: string, tourName: string, shots: Shot[]): string[] {
  mkdirSync(folder, { recursive: true });
  const earlier = readdirSync(folder).filter((file) => file.startsWith(`${tourName}-`));
  for (const file of earlier) rmSync(join(folder, file));

  return shots.map(({ name, png }) => {
    const path = join(folder, `${tourName}-${name}.png`);
    writeFileSync(path, png);
    return path;
  });
}

async function photographTour(browser: Browser, job: Job): Promise<void> {
  const file = pathToFileURL(join(toursFolder, `${job.name}.ts`));
  const { tour }: { tour: Tour } = await import(file.href);
  const shots: Shot[] = [];

  const wentWell = await withApp(browser, job, (app) =>
    tour({
      ...app,
      async shot(name) {
        await app.settle();
        shots.push({ name, png: await app.page.screenshot() });
      },
    }),
  );
  if (!wentWell) process.exitCode = 1;

  const sheets = await drawContactSheets(browser, shots, job.screen.viewport.width);
  replacePictures(job.folder, job.name, shots);
  const sheetPaths = replacePictures(join(job.folder, 'sheets'), job.name, sheets);
  console.log(
    [`${job.name} (${job.language}): ${shots.length} screens`, ...sheetPaths].join('\n  '),
  );
}

async function save(options: Options): Promise<void> {
  const preview = await buildPreview();
  const screen = options.small ? screens.small : screens.usual;
  const { dark, largeText } = options;
  const browser = await launchChromium();

  for (const name of options.tours) {
    const jobs = options.languages.map((language) => {
      const folder = folderFor(language, options);
      return { name, folder, preview, language, screen, dark, largeText };
    });
    await Promise.all(jobs.map((job) => photographTour(browser, job)));
  }
  await browser.close();
}

void save(readOptions());
