import type { ListFile } from '@notebook/domain/api/plotLists';
import { type PlannedClient, savesClient } from '@notebook/domain/client-lists/planClient';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { type SavedStep, stepsOfImport } from '../../../database/importClients';
import { useLocalData } from '../../../database/localData';
import { readFarms } from '../../../database/queries/farms';
import { useLiveQuery } from '../../../database/useLiveQuery';
import { useLongJob } from '../../../forms/useLongJob';
import { useSaveOnce } from '../../../forms/useSaveOnce';
import { useWords } from '../../../i18n/useWords';
import { useSyncStatus } from '../../../sync/SyncProvider';
import { Button } from '../../../ui/Button';
import { useOverlays } from '../../../ui/Overlays';
import { Screen } from '../../../ui/Screen';
import { LoadingState } from '../../../ui/states';
import { ListScreen } from '../ListScreen';
import { openQuestionsOf } from './clientItems';
import { ClientReviewList } from './ClientReviewList';
import { usePlannedClients } from './usePlannedClients';
import { type ClientReview, useClientReview } from './useClientReview';

type Props = { list: ListFile; onAnother(): void };

export function ClientPreview({ list, onAnother }: Props): ReactNode {
  const { t } = useWords();
  const review = useClientReview(list);
  if (review !== null) return <Importer review={review} onAnother={onAnother} />;

  return (
    <Screen title={t('clientImport.title')}>
      <LoadingState text={t('clientImport.reading')} />
    </Screen>
  );
}

function Importer({ review, onAnother }: Omit<PreviewProps, 'onImport'>): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const local = useLocalData();
  const job = useLongJob();
  const saveOnce = useSaveOnce();
  const { toast } = useOverlays();
  const [isSaving, setSaving] = useState(false);
  // A farm that is not here yet would be made a second time.
  const areFarmsArriving = useSyncStatus(({ download }) => download !== null);

  /** Answers whether the screen is done with. It stays for what is unsaved or waits for an answer. */
  async function save(plans: PlannedClient[]): Promise<boolean> {
    const saved: SavedStep[] = [];
    let isDone = false;
    setSaving(true);
    try {
      const { stopped } = await job.run(
        stepsOfImport(local, review.list, plans),
        (step) => step(),
        {
          title: t('clientImport.saving'),
          onSaved: (steps) => saved.push(...steps.flatMap((step) => step ?? [])),
        },
      );
      const count = saved.filter(({ plot }) => plot === undefined).length;
      toast(stopped ? t('clientImport.stopped') : t('clientImport.imported', { count }));
      const { ofPlots, others } = openQuestionsOf(review.split, plans);
      const isWaiting = plans.some(({ ticked, state }) => ticked && state === 'waiting');
      isDone = !stopped && !isWaiting && ofPlots.length + others.length === 0;
    } finally {
      if (!isDone) resume(saved);
    }
    if (isDone && navigation.isFocused()) navigation.goBack();
    return isDone;
  }

  /** What was saved is that farm or plot from now on, so that importing the rest cannot double it. */
  function resume(saved: SavedStep[]): void {
    review.decide(
      saved.map(({ clientId, farmId, plot }) => [
        clientId,
        { farmId, rows: plot && { [plot.rowId]: { plotId: plot.id } } },
      ]),
    );
    setSaving(false);
  }

  if (isSaving || areFarmsArriving) {
    return (
      <Screen title={t('clientImport.title')}>
        <LoadingState text={isSaving ? undefined : t('clientImport.arriving')} />
      </Screen>
    );
  }
  return (
    <Preview
      review={review}
      onAnother={onAnother}
      onImport={(plans) => saveOnce(() => save(plans))}
    />
  );
}

type PreviewProps = Pick<Props, 'onAnother'> & {
  review: ClientReview;
  onImport(plans: PlannedClient[]): void;
};

function Preview({ review, onAnother, onImport }: PreviewProps): ReactNode {
  const { t } = useWords();
  const farms = useLiveQuery(readFarms);
  const { plans, isCurrent } = usePlannedClients(review.list, farms);
  const count = plans?.filter(savesClient).length ?? 0;

  return (
    <ListScreen
      title={t('clientImport.title')}
      onAnother={onAnother}
      footer={
        plans && (
          <Button
            kind="main"
            label={t('clientImport.import', { count })}
            disabled={count === 0}
            busy={!isCurrent}
            onPress={() => onImport(plans)}
          />
        )
      }
    >
      {plans ? (
        <ClientReviewList review={review} plans={plans} farms={farms} />
      ) : (
        <LoadingState text={t('clientImport.reading')} />
      )}
    </ListScreen>
  );
}
