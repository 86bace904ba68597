import type { ReactNode } from 'react';

import { Wrap } from '../../ui/layout';
import { PdfRow } from './PdfRow';
import { Thumbnail } from './Thumbnail';

type ListedFile = { sha256: string; pdfName?: string; onRemove?(): void };

/** In their order: a PDF has a row of its own, and the pictures between stand side by side. */
export function FileList({ farmId, files }: { farmId: string; files: ListedFile[] }): ReactNode {
  const pictures = files.filter(isPicture);

  return files.map((file, index) => {
    const { sha256, pdfName, onRemove } = file;
    if (pdfName !== undefined) {
      return (
        <PdfRow
          key={`${index} ${sha256}`}
          file={{ farmId, sha256 }}
          name={pdfName}
          number={index + 1}
          onRemove={onRemove}
        />
      );
    }
    if (isPicture(files[index - 1])) return null;

    return (
      <Wrap key={index}>
        {leadingPictures(files.slice(index)).map((picture, place) => (
          <Thumbnail
            key={`${place} ${picture.sha256}`}
            photo={{ farmId, sha256: picture.sha256 }}
            number={pictures.indexOf(picture) + 1}
            onRemove={picture.onRemove}
          />
        ))}
      </Wrap>
    );
  });
}

function isPicture(file: ListedFile | undefined): boolean {
  return file !== undefined && file.pdfName === undefined;
}

function leadingPictures(files: ListedFile[]): ListedFile[] {
  const firstPdf = files.findIndex((file) => !isPicture(file));
  return firstPdf === -1 ? files : files.slice(0, firstPdf);
}
