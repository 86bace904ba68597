import { useMutation } from '@tanstack/react-query';

import { useWords } from '../i18n/useWords';
import { useOverlays } from '../ui/Overlays';
import { updateFailureText } from './updateFailureText';
import { useCatalogueState } from './useCatalogue';

/** An update that the user asks for, and whose outcome is therefore said. */
export function useAskedUpdate(): { busy: boolean; onPress(): void } {
  const words = useWords();
  const { t } = words;
  const { confirm, toast } = useOverlays();
  const { update } = useCatalogueState();

  const { isPending, mutate } = useMutation({
    mutationFn: update,
    onSuccess(outcome) {
      if (outcome.kind !== 'failed') return toast(t(`catalogue.${outcome.kind}`));
      void confirm({
        title: t('catalogue.notUpdated'),
        text: updateFailureText(outcome.error, words),
      });
    },
  });
  return { busy: isPending, onPress: mutate };
}
