import type { Printer, SharedFile, ShareSheet } from '../../app/src/services/sharing';
import { showSheet } from './showSheet';
import { words } from './words';

const charactersShown = 4000;

/** A page cannot make a PDF, so this keeps the HTML for the browser's own print dialog. */
export const printer: Printer = {
  printToPdf: async (html) => new TextEncoder().encode(html),
};

export const shareSheet: ShareSheet = {
  shareText: (text) =>
    showSheet({
      title: words.share,
      content: createExcerpt(text),
      action: { label: words.copy, run: () => void navigator.clipboard.writeText(text) },
    }),
  shareFile(shared) {
    const file = toFile(shared);
    return file.type === 'application/pdf' ? offerToPrint(file) : offerToDownload(file);
  },
  startFile({ name, mimeType }) {
    // The browser keeps large blobs on its disk.
    const pieces: Blob[] = [];
    return {
      write: (bytes) => void pieces.push(new Blob([bytes.slice()])),
      share: () => offerToDownload(new File(pieces, name, { type: mimeType })),
      discard: () => void pieces.splice(0),
    };
  },
};

function toFile({ name, mimeType, content }: SharedFile): File {
  return new File([content.slice()], name, { type: mimeType });
}

async function offerToPrint(file: File): Promise<void> {
  const pages = document.createElement('iframe');
  pages.sandbox.add('allow-same-origin', 'allow-modals');
  pages.srcdoc = await file.text();

  const action = { label: words.saveAsPdf, run: () => pages.contentWindow?.print() };
  await showSheet({ title: file.name, content: pages, action });
}

async function offerToDownload(file: File): Promise<void> {
  const href = URL.createObjectURL(file);
  const link = Object.assign(document.createElement('a'), { href, download: file.name });

  const action = { label: words.download, run: () => link.click() };
  const text = /^text\/|json/.test(file.type) ? await file.text() : '';
  await showSheet({ title: file.name, content: createExcerpt(text), action });
  URL.revokeObjectURL(href);
}

function createExcerpt(text: string): HTMLElement {
  const textContent = text.slice(0, charactersShown);
  return Object.assign(document.createElement('pre'), { textContent });
}
