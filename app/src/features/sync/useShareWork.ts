import type { PhotoBody } from '@notebook/domain/photos/photo';

import { useSharePhoto } from '../../components/photos/useSharePhoto';
import { useLocalData } from '../../database/localData';
import type { OutboxChange } from '../../database/tables/outbox';
import { useAttempt } from '../../forms/useAttempt';
import { useWords } from '../../i18n/useWords';
import { useServices } from '../../services/services';
import { useOverlays } from '../../ui/Overlays';
import { textOfChanges } from './textOfChanges';

type Work = { changes: OutboxChange[]; photos: Pick<PhotoBody, 'sha256'>[] };

/** Shares unsent work: its text, and then each of its photos and PDFs. */
export function useShareWork({ changes, photos }: Work): () => Promise<void> {
  const words = useWords();
  const { t } = words;
  const { db } = useLocalData();
  const { photoFiles, shareSheet } = useServices();
  const { confirm } = useOverlays();
  const sharePhoto = useSharePhoto();
  const attempt = useAttempt();

  async function share(): Promise<void> {
    const files = filesOf({ changes, photos }).filter((file) => photoFiles.uriOf(file) !== null);
    const hasText = files.length === 0 || changes.some(({ table }) => table !== 'photos');
    if (hasText) await shareSheet.shareText(textOfChanges(db, changes, words));

    for (const [index, file] of files.entries()) {
      const number = index + 1;
      const question = {
        title: t('sync.nextFile', { number, total: files.length }),
        text: t('sync.nextFileText'),
        agreeLabel: t('sync.shareFile', { number }),
      };
      // A share sheet takes one thing, and Android does not say when it has closed.
      const isFirstSheet = !hasText && index === 0;
      if (!isFirstSheet && !(await confirm(question))) return;
      await sharePhoto(file, number);
    }
  }

  return () => attempt(share);
}

function filesOf({ changes, photos }: Work): string[] {
  const rows = changes.filter(({ table, deleted }) => table === 'photos' && !deleted);
  const named = [...rows.map(({ body }) => body as PhotoBody), ...photos];
  return [...new Set(named.map(({ sha256 }) => sha256))];
}
