import type { FiledPaper } from '@notebook/domain/papers/papersOf';
import type { Photo } from '@notebook/domain/photos/photo';

import { type Api, ApiError } from '../../../api/client';
import { namePaper } from '../../../describe/paperWords';
import { spanish } from '../../../reports/tables/reportTable';
import type { PhotoFiles } from '../../../services/photos';
import { downloadPhoto } from '../../../sync/downloadPhoto';
import { slugOf } from '../exportFiles';
import type { PackedPage } from './writeIndexHtml';

type Page = Omit<PackedPage, 'isPacked'> & { file: Photo };

/** A folder for each kind. The paper's number keeps namesakes apart. */
export function pagesOf(papers: FiledPaper[]): Page[] {
  return papers.flatMap((paper, place) => {
    const name = namePaper(paper, spanish);
    const folder = slugOf(spanish.t(`papers.folders.${paper.kind}`));
    const number = String(place + 1).padStart(3, '0');
    const stem = slugOf(`${number} ${paper.day} ${name.slice(0, 50)}`);

    return paper.files.map((file, index) => {
      // Padded, so that page 10 sorts after page 9.
      const page = paper.files.length > 1 ? `-${String(index + 1).padStart(2, '0')}` : '';
      const ending = file.pdfName === undefined ? 'jpg' : 'pdf';
      return { paper, name, file, path: `documentos/${folder}/${stem}${page}.${ending}` };
    });
  });
}

/** Reads a file, after fetching it if this phone lacks it. Null for one that cannot be had. */
export function createFileReader(source: {
  api: Api;
  photoFiles: PhotoFiles;
}): (file: Photo) => Promise<Uint8Array | null> {
  const { photoFiles } = source;
  // On a dead link, each further file would wait out its whole time limit.
  let isOffline = false;

  return async (file) => {
    if (isOffline && photoFiles.uriOf(file.sha256) === null) return null;
    try {
      await downloadPhoto(source, file);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      isOffline = error.code === 'offline';
      return null;
    }
    return photoFiles.read(file.sha256);
  };
}
