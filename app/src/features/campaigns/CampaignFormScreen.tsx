import {
  campaignAround,
  type CampaignBody,
  campaignIdOf,
  campaignShape,
  overlappingCampaign,
} from '@notebook/domain/farms/campaign';
import { addDays } from '@notebook/domain/values/day';
import { bodyOf } from '@notebook/domain/values/saved';
import type { ReactNode } from 'react';

import { useLocalData } from '../../database/localData';
import { readCampaigns } from '../../database/queries/farms';
import { saveRow } from '../../database/saveRow';
import { useFarmQuery } from '../../database/useLiveQuery';
import type { FieldErrors } from '../../forms/fieldErrors';
import { FormScreen } from '../../forms/FormScreen';
import { useForm } from '../../forms/useForm';
import type { ValuesOf } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useToday } from '../../services/useToday';
import { CountField } from '../../ui/fields/CountField';
import { DayField } from '../../ui/fields/DayField';
import { coverStrandedDays } from './coverStrandedDays';

export function CampaignFormScreen({ route }: ScreenPropsOf<'CampaignForm'>): ReactNode {
  const { farmId, campaignId } = route.params;
  const { t, format } = useWords();
  const local = useLocalData();
  const today = useToday();
  const campaigns = useFarmQuery(readCampaigns, farmId);
  const edited = campaigns.find((campaign) => campaign.id === campaignId);
  const others = campaigns.filter((campaign) => campaign !== edited);
  const [newest] = campaigns;

  function check(body: CampaignBody): FieldErrors {
    if (others.some(({ year }) => year === body.year))
      return { year: t('campaigns.yearTaken', { year: body.year }) };

    const other = overlappingCampaign(others, body);
    if (other === null) return {};
    const text = t('campaigns.overlaps', {
      year: other.year,
      start: format.day(other.start),
      end: format.day(other.end),
    });
    return other.start <= body.start ? { start: text } : { end: text };
  }

  const form = useForm<ValuesOf<CampaignBody>, CampaignBody>({
    title: edited ? t('campaigns.named', { year: edited.year }) : t('campaigns.new'),
    farmId,
    editing: edited,
    initial: edited
      ? bodyOf(edited)
      : campaignAround(campaigns, newest ? addDays(newest.end, 1) : today),
    shape: campaignShape,
    check,
    save(body, baseRevision) {
      saveRow(local, 'campaigns', {
        farmId,
        id: campaignIdOf(farmId, body.year),
        baseRevision,
        body,
      });
      coverStrandedDays(local, farmId);
    },
  });

  return (
    <FormScreen form={form}>
      {!edited && <CountField label={t('campaigns.year')} {...form.field('year')} />}
      <DayField label={t('campaigns.start')} {...form.field('start')} />
      <DayField
        label={t('campaigns.end')}
        hint={edited && t('campaigns.strandedHint')}
        {...form.field('end')}
      />
    </FormScreen>
  );
}
