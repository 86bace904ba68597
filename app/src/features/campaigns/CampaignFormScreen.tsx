import { campaignOn } from '@notebook/domain/farms/calendar';
import { type CampaignBody, campaignShape } from '@notebook/domain/farms/campaign';
import { addDays } from '@notebook/domain/values/day';
import { overlaps } from '@notebook/domain/values/period';
import type { ReactNode } from 'react';

import { useLocalData } from '../../database/localData';
import { readCalendar, saveCampaign } from '../../database/queries/campaigns';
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

export function CampaignFormScreen({ route }: ScreenPropsOf<'CampaignForm'>): ReactNode {
  const { farmId, campaignId } = route.params;
  const { t, format } = useWords();
  const local = useLocalData();
  const today = useToday();
  const calendar = useFarmQuery(readCalendar, farmId);
  const { campaigns } = calendar;
  const edited = campaigns.find((campaign) => campaign.id === campaignId);
  const others = campaigns.filter((campaign) => campaign !== edited);
  const newest = campaigns.at(-1);

  function check(body: CampaignBody): FieldErrors {
    if (others.some(({ year }) => year === body.year))
      return { year: t('campaigns.yearTaken', { year: body.year }) };

    const other = others.find((campaign) => overlaps(campaign, body));
    if (other === undefined) return {};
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
    initial: edited ? edited : campaignOn(calendar, newest ? addDays(newest.end, 1) : today),
    shape: campaignShape,
    check,
    save: (body) => saveCampaign(local, farmId, body),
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
