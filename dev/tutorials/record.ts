import { type Language, languages } from '@notebook/domain/values/language';
import { mkdirSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { Browser } from 'playwright-core';

import { wordsIn } from '../../app/src/i18n/useWords';
import { type TutorialId, tutorialIds } from '../../app/src/routes';
import { tutorialsFolder } from '../../server/src/features/tutorials/routes';
import { screens } from '../browser/browserPhone';
import { buildPreview } from '../browser/buildPreview';
import { launchChromium } from '../browser/chromium';
import { withApp } from '../browser/withApp';
import { chooseFrom } from '../chooseFrom';
import { encodeVideo } from './encodeVideo';
import { film } from './film';
import { scriptOf } from './scripts';

async function recordOne(
  browser: Browser,
  preview: string,
  id: TutorialId,
  language: Language,
): Promise<void> {
  const path = join(tutorialsFolder, `${id}-${language}.mp4`);
  const captions = wordsIn[language].t(`tutorials.${id}.steps`, { returnObjects: true });

  const wentWell = await withApp(
    browser,
    { name: id, preview, language, screen: screens.small },
    async (app) => {
      await encodeVideo(browser, await film(app, scriptOf(id), captions), path);
      console.log(`${basename(path)}: ${Math.round(statSync(path).size / 1000)} kB`);
    },
  );
  if (!wentWell) process.exitCode = 1;
}

async function record(ids: TutorialId[]): Promise<void> {
  const preview = await buildPreview();
  const browser = await launchChromium();

  mkdirSync(tutorialsFolder, { recursive: true });
  for (const id of ids)
    await Promise.all(languages.map((language) => recordOne(browser, preview, id, language)));
  await browser.close();
}

void record(chooseFrom(tutorialIds, process.argv.slice(2)));
