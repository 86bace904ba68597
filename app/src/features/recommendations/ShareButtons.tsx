import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useLocalData } from '../../database/localData';
import { useAttempt } from '../../forms/useAttempt';
import { useLongJob } from '../../forms/useLongJob';
import { useWords } from '../../i18n/useWords';
import {
  writePrescriptionPage,
  writePrescriptionsHtml,
  writePrescriptionText,
} from '../../reports/prescription';
import { useServices } from '../../services/services';
import { useToday } from '../../services/useToday';
import { Button } from '../../ui/Button';
import { readPrescription } from './readPrescription';

/** One file, with a page for each recommendation. */
export function SharePdfButton({ label, ids }: { label: string; ids: string[] }): ReactNode {
  const { t } = useWords();
  const { db } = useLocalData();
  const { printer, shareSheet } = useServices();
  const today = useToday();
  const job = useLongJob();
  const attempt = useAttempt();

  async function share(): Promise<void> {
    const pages: string[] = [];
    function addPage(id: string): void {
      const prescription = readPrescription(db, id);
      if (prescription) pages.push(writePrescriptionPage(prescription));
    }
    const { stopped } = await job.run(ids, addPage, { title: t('prescription.writing') });
    if (stopped) return;

    const content = await printer.printToPdf(writePrescriptionsHtml(pages));
    const name = `prescripcion-${today}.pdf`;
    await shareSheet.shareFile({ name, mimeType: 'application/pdf', content });
  }

  const sharing = useMutation({ mutationFn: () => attempt(share) });
  return <Button label={label} busy={sharing.isPending} onPress={() => sharing.mutate()} />;
}

export function ShareTextButton({ id }: { id: string }): ReactNode {
  const words = useWords();
  const { db } = useLocalData();
  const { shareSheet } = useServices();
  const attempt = useAttempt();

  async function share(): Promise<void> {
    const prescription = readPrescription(db, id);
    if (prescription) await shareSheet.shareText(writePrescriptionText(prescription, words));
  }

  return <Button label={words.t('prescription.shareText')} onPress={() => attempt(share)} />;
}
