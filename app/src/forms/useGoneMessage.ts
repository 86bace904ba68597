import { StackActions, useNavigation } from '@react-navigation/native';

import { useWords } from '../i18n/useWords';
import type { Action } from '../ui/Button';
import { unchoose } from './chosenRows';
import { useAttempt } from './useAttempt';
import type { Draft } from './useDraft';

type GoneMessage = { title: string; text: string; wayOut: Action };

/** Why a form cannot be saved since its farm, its row or a row that it names has gone. Else null. */
export function useGoneMessage<Values extends object>(draft: Draft<Values>): GoneMessage | null {
  const { t } = useWords();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { gone } = draft;
  if (gone === null) return null;

  if (typeof gone === 'object') {
    const takeOut = () => draft.update(unchoose(draft.values, gone));
    return {
      title: t(`drafts.gone.${gone.table}`),
      text: t('drafts.takeOutText'),
      wayOut: { label: t('drafts.takeOut'), onPress: takeOut },
    };
  }

  function discard(): void {
    draft.finish();
    navigation.dispatch(gone === 'farm' ? StackActions.popToTop() : StackActions.pop());
  }

  return {
    title: t(`drafts.gone.${gone}`),
    text: t('drafts.cannotSave'),
    wayOut: { label: t('common.discard'), onPress: () => attempt(discard) },
  };
}
