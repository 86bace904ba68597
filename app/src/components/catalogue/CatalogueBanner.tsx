import { daysBetween } from '@notebook/domain/values/day';
import type { ReactNode } from 'react';

import { updateFailureText } from '../../catalogue/updateFailureText';
import { useAskedUpdate } from '../../catalogue/useAskedUpdate';
import { useCatalogue, useCatalogueState } from '../../catalogue/useCatalogue';
import { useWords } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';
import { Notice } from '../../ui/Notice';

const mostDaysOld = 30;

type Props = {
  /** One line, to leave room for search results above the keyboard. */
  brief?: boolean;
};

/** Says when the phone's catalogue cannot be relied on: it is missing, old, or only a sample. */
export function CatalogueBanner({ brief = false }: Props): ReactNode {
  const { t } = useWords();
  const today = useToday();
  const catalogue = useCatalogue();
  const askedUpdate = useAskedUpdate();
  if (catalogue === null) return <MissingNotice />;

  // From the release's date: a fresh download of an old release is still old.
  const daysOld = daysBetween(catalogue.info.version, today);
  const isOld = daysOld > mostDaysOld;
  const age = t('catalogue.oldTitle', { days: daysOld });
  return (
    <>
      {isOld && brief && <Notice tone="warning" text={age} />}
      {isOld && !brief && (
        <Notice
          tone="warning"
          title={age}
          text={t('catalogue.oldText')}
          actions={[{ label: t('catalogue.update'), ...askedUpdate }]}
        />
      )}
      {catalogue.info.sample && <Notice icon="flask-outline" text={t('catalogue.sample')} />}
    </>
  );
}

function MissingNotice(): ReactNode {
  const words = useWords();
  const { t } = words;
  const { isUpdating, lastOutcome, update } = useCatalogueState();

  if (isUpdating || lastOutcome?.kind !== 'failed') {
    return <Notice icon="cloud-download-outline" text={t('catalogue.downloading')} />;
  }
  return (
    <Notice
      tone="warning"
      title={t('catalogue.missingTitle')}
      text={updateFailureText(lastOutcome.error, words)}
      actions={[{ label: t('catalogue.download'), onPress: update }]}
    />
  );
}
