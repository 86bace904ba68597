import type { ReactNode } from 'react';

import { Wrap } from '../../ui/layout';
import { PdfRow } from './PdfRow';
import { Thumbnail } from './Thumbnail';

type ListedFile = { sha256: string; pdfName?: string; onRemove?(): void };

/** Pictures side by side, and any PDFs under them. */
export function FileList({ farmId, files }: { farmId: string; files: ListedFile[] }): ReactNode {
  const pictures = files.filter(({ pdfName }) => pdfName === undefined);

  return (
    <>
      {pictures.length > 0 && (
        <Wrap>
          {pictures.map(({ sha256, onRemove }, index) => (
            <Thumbnail
              key={`${index} ${sha256}`}
              photo={{ farmId, sha256 }}
              number={index + 1}
              onRemove={onRemove}
            />
          ))}
        </Wrap>
      )}
      {files.map(
        ({ sha256, pdfName, onRemove }, index) =>
          pdfName !== undefined && (
            <PdfRow
              key={`${index} ${sha256}`}
              file={{ farmId, sha256 }}
              name={pdfName}
              number={index + 1}
              onRemove={onRemove}
            />
          ),
      )}
    </>
  );
}
