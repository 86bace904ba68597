import { mayOpenPaper } from '@notebook/domain/access/rowAccess';

import type { Api } from '../../../api/client';
import type { LocalData } from '../../../database/localData';
import { readOutlinesOfBook } from '../../../database/queries/outlines';
import { readStockOfBook } from '../../../database/queries/stock';
import type { JobEnd } from '../../../forms/runInSlices';
import { writeStoreHtml } from '../../../reports/pdf/writeStoreHtml';
import { stockTables } from '../../../reports/tables/stockTables';
import type { PhotoFiles } from '../../../services/photos';
import type { Printer, SharedFile, ShareSheet } from '../../../services/sharing';
import { fileStemOf, pdfFile, slugOf, workbookFile } from '../exportFiles';
import { readCopyState } from '../readExportState';
import { traceFile } from '../trace/traceFile';
import { shareZip } from '../zipFile';
import { type Pack, stockShownWith } from './pack';
import { createFileReader, pagesOf } from './packPapers';
import { type Packed, writeIndexHtml } from './writeIndexHtml';

type Step = () => Promise<void>;

type Packer = {
  local: LocalData;
  api: Api;
  photoFiles: PhotoFiles;
  printer: Printer;
  shareSheet: Pick<ShareSheet, 'startFile'>;
  runSteps(steps: Step[]): Promise<JobEnd>;
};

type Document = { holds: string; make(): Promise<Pick<SharedFile, 'name' | 'content'>> };

/**
 * Packs one file at a time, and last the index, which can then say what could not be fetched. Answers
 * with how many those are. A stop shares nothing.
 */
export async function sharePack(packer: Packer, pack: Pack): Promise<number> {
  const { local, printer, shareSheet, runSteps } = packer;
  const reader = { userId: local.userId, role: local.roleOn(pack.books[0].farm.id) };
  const open = pack.papers.filter((paper) => mayOpenPaper(reader, paper));
  const withheld = pack.papers.filter((paper) => !mayOpenPaper(reader, paper));
  const packed: Packed = { documents: [], pages: [], withheld };
  const readFile = createFileReader(packer);
  let isWhole = false;

  await shareZip(shareSheet, stemOf(pack), async (zip) => {
    const documents = documentsOf(packer, pack).map(({ holds, make }) => async () => {
      const file = await make();
      await zip.add(file);
      packed.documents.push({ path: file.name, holds });
    });
    const pages = pagesOf(open).map((page) => async () => {
      const content = await readFile(page.file);
      if (content !== null) await zip.add({ name: page.path, content });
      packed.pages.push({ ...page, isPacked: content !== null });
    });
    async function index(): Promise<void> {
      const html = writeIndexHtml(pack, packed, local.clock.now().toISOString());
      await zip.add({ name: '00-indice.pdf', content: await printer.printToPdf(html) });
    }

    isWhole = !(await runSteps([...documents, ...pages, index])).stopped;
    return isWhole;
  });
  return isWhole ? packed.pages.filter(({ isPacked }) => !isPacked).length : 0;
}

function stemOf({ books }: Pack): string {
  const book = books.at(-1) ?? books[0];
  const part = book.partial?.name.replace(/^(el|las?) /, '').slice(0, 40) ?? '';
  return slugOf(`auditoria ${fileStemOf(book)} ${part}`);
}

function documentsOf(packer: Packer, { books, wholeBooks, trace }: Pack): Document[] {
  const { local, printer } = packer;
  const { farm } = books[0];
  const copy = readCopyState(local, farm.id);

  const ofCampaigns = books.flatMap((book, place): Document[] => {
    const { year } = book.campaign;
    const stock = readStockOfBook(local.db, wholeBooks[place] ?? book);
    const store = stockTables(farm, stockShownWith(books, stock), book.campaign);
    const balance = {
      holds: `Existencias del almacén y compras de ${year}`,
      make: async () => ({
        name: `${fileStemOf(book)}-almacen.pdf`,
        content: await printer.printToPdf(writeStoreHtml(book, store, copy.madeAt)),
      }),
    };
    return [
      {
        holds: `Cuaderno de explotación de ${year}`,
        make: () => pdfFile(book, copy, printer, readOutlinesOfBook(local.db, book)),
      },
      {
        holds: `El cuaderno de ${year}, en hoja de cálculo`,
        make: () => workbookFile(book, store),
      },
      ...(store.length > 0 ? [balance] : []),
    ];
  });
  if (trace === null) return ofCampaigns;
  const holds = 'Parcelas del lote, lo que recibieron y sus plazos de seguridad';
  return [{ holds, make: () => traceFile(packer, farm, trace) }, ...ofCampaigns];
}
