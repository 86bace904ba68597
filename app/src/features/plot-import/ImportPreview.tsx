import { campaignOn } from '@notebook/domain/farms/calendar';
import type { Campaign } from '@notebook/domain/farms/campaign';
import { afterAllClosed } from '@notebook/domain/farms/plotEdits';
import { planImport, type PlannedRow, savesAnything } from '@notebook/domain/plot-lists/planImport';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';

import { useCampaign } from '../../components/farms/useCampaign';
import { ReviewList } from '../../components/plot-lists/ReviewList';
import {
  type ListReview,
  type ReviewedList,
  useListReview,
} from '../../components/plot-lists/useListReview';
import { useLocalData } from '../../database/localData';
import { saveImportedRows } from '../../database/plots/saveImportedRows';
import { readCalendar } from '../../database/queries/campaigns';
import { readPlots } from '../../database/queries/farms';
import { readOutlines } from '../../database/queries/outlines';
import { useFarmQuery, useRow } from '../../database/useLiveQuery';
import type { JobEnd } from '../../forms/runInSlices';
import { useLongJob } from '../../forms/useLongJob';
import { useSaveOnce } from '../../forms/useSaveOnce';
import { useWords } from '../../i18n/useWords';
import type { Database } from '../../services/databases';
import { useToday } from '../../services/useToday';
import { Button } from '../../ui/Button';
import { useOverlays } from '../../ui/Overlays';
import { ListScreen } from './ListScreen';

type Props = { farmId: string; campaignId?: string; list: ReviewedList; onAnother(): void };

export function ImportPreview({ farmId, campaignId, list, onAnother }: Props): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const local = useLocalData();
  const saveOnce = useSaveOnce();
  const { toast } = useOverlays();
  const review = useListReview(list);
  const job = useLongJob();
  const wanted = useCampaign(farmId, campaignId);
  const calendar = useFarmQuery(readCalendar, farmId);
  const campaign = campaignOn(calendar, afterAllClosed(calendar.campaigns, wanted.start));

  async function saveRows(rows: PlannedRow[]): Promise<JobEnd> {
    const saved: [rowId: string, plotId: string][] = [];
    try {
      return await job.run(
        rows,
        (row) => saveImportedRows(local, { farmId, day: campaign.start, rows: [row] }),
        {
          title: t('plotImport.saving'),
          onSaved: (results) => saved.push(...results.flatMap((plotIds) => [...plotIds])),
        },
      );
    } finally {
      // A row that is saved is its plot from now on, so that importing the rest cannot double it.
      review.decide(saved.map(([rowId, plotId]) => [rowId, { plotId }]));
    }
  }

  /** Answers whether the screen is done with. It stays for the rows that still wait for an answer. */
  async function save(plan: PlannedRow[]): Promise<boolean> {
    const { done, stopped } = await saveRows(plan.filter(savesAnything));
    const isDone = !stopped && !plan.some(({ kind, ticked }) => ticked && kind === 'waiting');

    const isLater = campaign.id !== wanted.id;
    toast(
      isLater
        ? t('plots.addedIn', { year: campaign.year })
        : t('plotImport.imported', { count: done }),
    );
    if (isDone && navigation.isFocused()) navigation.goBack();
    return isDone;
  }

  return (
    <Preview
      campaign={campaign}
      review={review}
      onAnother={onAnother}
      onImport={(plan) => saveOnce(() => save(plan))}
    />
  );
}

type PreviewProps = Pick<Props, 'onAnother'> & {
  campaign: Campaign;
  review: ListReview;
  onImport(plan: PlannedRow[]): void;
};

function Preview({ campaign, review, onAnother, onImport }: PreviewProps): ReactNode {
  const { farmId, start, end } = campaign;
  const { t, language } = useWords();
  const today = useToday();
  const land = useFarmQuery(readLand, farmId);
  const isOrganicFarm = useRow('farms', farmId)?.schemes.includes('organic') ?? false;
  const organic = review.organic ?? isOrganicFarm;
  const { reading, decisions } = review;
  const plan = useMemo(
    () =>
      planImport(
        reading.rows,
        { rows: decisions, organic },
        { ...land, campaign: { start, end }, today, language },
      ),
    [reading, decisions, organic, land, start, end, today, language],
  );
  const count = plan.filter(savesAnything).length;

  return (
    <ListScreen
      title={t('plots.import')}
      onAnother={onAnother}
      footer={
        <Button
          kind="main"
          label={t('plotImport.import', { count })}
          disabled={count === 0}
          onPress={() => onImport(plan)}
        />
      }
    >
      <ReviewList
        farmId={farmId}
        review={review}
        plan={plan}
        plots={land.plots}
        organic={organic}
      />
    </ListScreen>
  );
}

function readLand(db: Database, farmId: string) {
  const plots = readPlots(db, farmId);
  return { plots, outlines: readOutlines(db, plots) };
}
