import { isPdf, pdfType } from '@notebook/domain/photos/pdf';

import { useWords } from '../../i18n/useWords';
import { useServices } from '../../services/services';

/** Well inside the 255 bytes of a file's name, whatever its alphabet. */
const longestSharedName = 80;

/** The number names the file, "Photo 2.jpg", unless it is a PDF with a name of its own. */
export function useSharePhoto(): (
  sha256: string,
  number: number,
  pdfName?: string,
) => Promise<void> {
  const { t } = useWords();
  const { photoFiles, shareSheet } = useServices();

  return async (sha256, number, pdfName = t('papers.numbered', { number })) => {
    const content = await photoFiles.read(sha256);
    const file = isPdf(content)
      ? { name: `${pdfName.slice(0, longestSharedName)}.pdf`, mimeType: pdfType }
      : { name: `${t('photos.numbered', { number })}.jpg`, mimeType: 'image/jpeg' };
    await shareSheet.shareFile({ ...file, content });
  };
}
