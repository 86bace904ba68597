import { type Calendar, campaignOn } from '@notebook/domain/farms/calendar';
import type { Campaign } from '@notebook/domain/farms/campaign';
import type { ReactNode } from 'react';

import { DeleteButton } from '../../components/rows/DeleteButton';
import { useLocalData } from '../../database/localData';
import { readCalendar } from '../../database/queries/campaigns';
import { deleteCampaign, isDeletable } from '../../database/saveCampaigns';
import { useFarmQuery } from '../../database/useLiveQuery';
import type { Draft } from '../../forms/useDraft';
import { useTurnScreens } from '../../forms/useTurnScreens';
import { useWords } from '../../i18n/useWords';
import { useToday } from '../../services/useToday';

type Props = { calendar: Calendar; campaign: Campaign; draft: Pick<Draft<unknown>, 'finish'> };

export function DeleteCampaignButton({ calendar, campaign, draft }: Props): ReactNode {
  const { t } = useWords();
  const local = useLocalData();
  const today = useToday();
  const turnScreens = useTurnScreens();
  const mayDelete = useFarmQuery(isDeletable, campaign.farmId, campaign.year, today);
  if (!mayDelete) return null;

  function remove(): void {
    draft.finish(() => deleteCampaign(local, campaign));
    const current = campaignOn(readCalendar(local.db, campaign.farmId), today);
    turnScreens(calendar, (shown) => (shown.id === campaign.id ? current : shown));
  }

  return (
    <DeleteButton
      label={t('campaigns.delete')}
      title={t('campaigns.deleteTitle', { year: campaign.year })}
      text={t('campaigns.deleteText')}
      onDelete={remove}
    />
  );
}
