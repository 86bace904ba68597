import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useApi } from '../../../api/signedIn';
import { useLocalData } from '../../../database/localData';
import { useLongJob } from '../../../forms/useLongJob';
import { useWords } from '../../../i18n/useWords';
import { useServices } from '../../../services/services';
import type { Pack } from './pack';
import { sharePack } from './sharePack';

/** Its result is how many files could not be fetched. */
export function useSharePack(): UseMutationResult<number, Error, Pack> {
  const { t } = useWords();
  const local = useLocalData();
  const api = useApi();
  const job = useLongJob();
  const services = useServices();
  const title = t('pack.progress');

  return useMutation({
    mutationFn: (pack: Pack) =>
      sharePack(
        {
          ...services,
          local,
          api,
          runSteps: (steps) => job.run(steps, (step) => step(), { title }),
        },
        pack,
      ),
  });
}
