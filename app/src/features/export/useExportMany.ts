import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { usePestCodes } from '../../catalogue/usePestCodes';
import { useLocalData } from '../../database/localData';
import { useLongJob } from '../../forms/useLongJob';
import { useWords } from '../../i18n/useWords';
import { useServices } from '../../services/services';
import { useToday } from '../../services/useToday';
import { exportFarms, type ExportOrder, type ExportRemark } from './exportFarms';

export function useExportMany(): UseMutationResult<ExportRemark[], Error, ExportOrder> {
  const words = useWords();
  const local = useLocalData();
  const today = useToday();
  const pestCodes = usePestCodes();
  const job = useLongJob();
  const { shareSheet, printer } = useServices();
  const title = words.t('exporting.progress');

  return useMutation({
    mutationFn: (order: ExportOrder) =>
      exportFarms(
        {
          local,
          words,
          today,
          pestCodes,
          printer,
          shareSheet,
          forEachFarm: (farms, work) => job.run(farms, work, { title }),
        },
        order,
      ),
  });
}
