import {
  type Calendar,
  campaignOfYear,
  campaignOn,
  findCampaign,
} from '@notebook/domain/farms/calendar';
import {
  type CampaignDates,
  campaignShape,
  campaignYearShape,
  isMisnamed,
} from '@notebook/domain/farms/campaign';
import { planMove } from '@notebook/domain/farms/campaignChanges';
import { addDays } from '@notebook/domain/values/day';
import type { ReactNode } from 'react';

import { useLocalData } from '../../database/localData';
import { readCalendar, readCampaignsInUse } from '../../database/queries/campaigns';
import { saveCampaignDates } from '../../database/saveCampaigns';
import { useFarmQuery, useRow } from '../../database/useLiveQuery';
import type { FieldErrors } from '../../forms/fieldErrors';
import { FormScreen } from '../../forms/FormScreen';
import { useForm } from '../../forms/useForm';
import type { ValuesOf } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useToday } from '../../services/useToday';
import { CountField } from '../../ui/fields/CountField';
import { DayField } from '../../ui/fields/DayField';
import { Notice } from '../../ui/Notice';
import { DeleteCampaignButton } from './DeleteCampaignButton';

export function CampaignFormScreen({ route }: ScreenPropsOf<'CampaignForm'>): ReactNode {
  const { farmId, campaignId } = route.params;
  const { t } = useWords();
  const local = useLocalData();
  const today = useToday();
  const calendar = useFarmQuery(readCalendar, farmId);
  const inUse = useFarmQuery(readCampaignsInUse, farmId, today);
  const row = useRow('campaigns', campaignId);
  const edited = campaignId === undefined ? null : findCampaign(calendar, campaignId);
  const { year, start, end } = edited ?? campaignOn(calendar, addDays(inUse[0]?.end ?? today, 1));

  function check(dates: CampaignDates): FieldErrors {
    if (!edited && inUse.some((other) => other.year === dates.year))
      return { year: t('campaigns.yearTaken', { year: dates.year }) };

    const move = planMove(calendar, dates);
    if (!('code' in move)) return {};
    return { [move.field]: t(`campaigns.refusals.${move.code}`, { year: move.year }) };
  }

  const form = useForm<ValuesOf<CampaignDates>, CampaignDates>({
    title: edited ? t('campaigns.named', { year }) : t('campaigns.new'),
    farmId,
    subject: { table: 'campaigns', id: campaignId, mayLackRow: true },
    initial: { year, start, end },
    shape: (values) => campaignShape({ ...values, status: 'open' }),
    check,
    save: (body, baseRevision) => saveCampaignDates(local, { farmId, baseRevision, body }),
  });

  function changeYear(typed: number | null): void {
    const usual = campaignYearShape.allows(typed) ? campaignOfYear(calendar, typed) : null;
    form.update({ year: typed, ...(usual && { start: usual.start, end: usual.end }) });
  }

  return (
    <FormScreen form={form}>
      {row && isMisnamed(row) && (
        <Notice tone="warning" text={t('campaigns.misnamedText', { year })} />
      )}
      {!edited && (
        <CountField label={t('campaigns.year')} {...form.field('year')} onChange={changeYear} />
      )}
      <DayField label={t('campaigns.start')} {...form.field('start')} />
      <DayField label={t('campaigns.end')} {...form.field('end')} />
      <NeighbourNotice calendar={calendar} {...form.values} />
      {edited && <DeleteCampaignButton calendar={calendar} campaign={edited} draft={form} />}
    </FormScreen>
  );
}

/** What saving these dates would do to the campaigns before and after. */
function NeighbourNotice({
  calendar,
  year,
  start,
  end,
}: ValuesOf<CampaignDates> & { calendar: Calendar }): ReactNode {
  const { t, format } = useWords();
  if (!campaignYearShape.allows(year) || start > end) return null;
  const move = planMove(calendar, { year, start, end });
  if ('code' in move) return null;

  const { before, after } = move;
  const changes = [
    before && t('campaigns.willEnd', { year: before.year, day: format.day(before.end) }),
    after && t('campaigns.willStart', { year: after.year, day: format.day(after.start) }),
  ].filter(Boolean);
  return (
    changes.length > 0 && <Notice title={changes.join('\n')} text={t('campaigns.recordsFollow')} />
  );
}
