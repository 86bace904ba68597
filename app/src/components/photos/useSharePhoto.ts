import { useWords } from '../../i18n/useWords';
import { useServices } from '../../services/services';

/** The number names the file: "Photo 2.jpg". */
export function useSharePhoto(): (sha256: string, number: number) => Promise<void> {
  const { t } = useWords();
  const { photoFiles, shareSheet } = useServices();

  return async (sha256, number) => {
    const name = `${t('photos.numbered', { number })}.jpg`;
    await shareSheet.shareFile({
      name,
      mimeType: 'image/jpeg',
      content: await photoFiles.read(sha256),
    });
  };
}
