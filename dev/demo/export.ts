import { campaignBookOf } from '@notebook/domain/notebook/campaignBook';
import { buildSiex } from '@notebook/domain/siex/buildSiex';
import { dayOf } from '@notebook/domain/values/day';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  csvFile,
  csvTypesIn,
  fileStemOf,
  pdfFile,
  siexFile,
  workbookFile,
} from '../../app/src/features/export/exportFiles';
import type { Printer } from '../../app/src/services/sharing';
import { runCommand } from '../../server/src/commands/runCommand';
import { launchChromium } from '../browser/chromium';
import { demoFarms } from './demoFarms';

const [folder] = process.argv.slice(2);

/** Each campaign of each demo farm, in every format, with Chromium as the phone's printer. */
async function exportDemo(target: string): Promise<void> {
  const now = new Date();
  const copy = {
    madeAt: now.toISOString(),
    lastSyncedAt: now.toISOString(),
    unsentCount: 0,
    stuckCount: 0,
  };
  const browser = await launchChromium();
  const page = await browser.newPage();
  const printer: Printer = {
    async printToPdf(html) {
      await page.setContent(html);
      return page.pdf({ preferCSSPageSize: true });
    },
  };

  mkdirSync(target, { recursive: true });
  for (const farm of demoFarms(dayOf(now))) {
    const outlines = new Map(farm.outlines.map(({ plotId, geometry }) => [plotId, geometry]));
    for (const book of farm.calendar.campaigns.map((campaign) => campaignBookOf(farm, campaign))) {
      const { json, includedCount } = buildSiex(book, []);
      const files = [
        await pdfFile(book, copy, printer, outlines),
        await workbookFile(book),
        ...csvTypesIn(book).map((type) => csvFile(book, type)),
        ...(json ? [siexFile(book, json)] : []),
      ];

      for (const { name, content } of files) writeFileSync(join(target, name), content);
      const inSiex = json
        ? `${includedCount} of ${book.records.length} records in the SIEX file`
        : 'no SIEX file, for lack of a NIF, REA code or province';
      console.log(`${fileStemOf(book)}: ${files.length} files, ${inSiex}`);
    }
  }
  await browser.close();
}

runCommand(async () => {
  if (folder === undefined) throw new Error('Name a folder: npm run demo:export -- FOLDER');
  await exportDemo(folder);
});
