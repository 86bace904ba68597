import {
  type IncidentBody,
  incidentKinds,
  incidentShape,
  severities,
} from '@notebook/domain/incidents/incident';
import { slipsInDay } from '@notebook/domain/slips/slip';
import type { Day } from '@notebook/domain/values/day';
import { bodyOf } from '@notebook/domain/values/saved';
import { type ReactNode, useState } from 'react';

import { PhotoField } from '../../components/photos/PhotoField';
import { PlotField } from '../../components/plots/PlotFields';
import { useLocalData } from '../../database/localData';
import { noPhotoEdits, type PhotoEdits } from '../../database/queries/photos';
import { readJudgedCounts } from '../../database/queries/traps';
import { readRow } from '../../database/readRows';
import { saveWithPhotos } from '../../database/savePhotos';
import { useRow } from '../../database/useLiveQuery';
import { describeCatch } from '../../describe/describeCatch';
import { EntryDayField } from '../../forms/EntryDayField';
import { FormScreen } from '../../forms/FormScreen';
import { startingPlotIds } from '../../forms/startingPlotIds';
import { useCampaignGuard } from '../../forms/useCampaignGuard';
import { type Form, useForm } from '../../forms/useForm';
import { useLateDay } from '../../forms/useLateDay';
import { useSlips } from '../../forms/useSlips';
import { useWords, type Words } from '../../i18n/useWords';
import type { Routes, ScreenPropsOf } from '../../routes';
import type { Database } from '../../services/databases';
import { useToday } from '../../services/useToday';
import { ChoiceField } from '../../ui/fields/ChoiceField';
import { optionsOf } from '../../ui/fields/options';
import { TextField } from '../../ui/fields/TextField';

type Values = Omit<IncidentBody, 'plotId' | 'kind' | 'severity'> & {
  [Name in 'plotId' | 'kind' | 'severity']: IncidentBody[Name] | null;
} & { photos: PhotoEdits };

export function IncidentFormScreen({ route }: ScreenPropsOf<'IncidentForm'>): ReactNode {
  const { farmId, incidentId } = route.params;
  const words = useWords();
  const { t } = words;
  const local = useLocalData();
  const today = useToday();
  const incident = useRow('incidents', incidentId);
  const isDayOpen = useCampaignGuard(farmId);
  const confirmSlips = useSlips();
  const { noteEntry } = useLateDay();
  const [blank] = useState(() => startIncident(local.db, route.params, today, words));

  const form: Form<Values> = useForm<Values, IncidentBody>({
    title: t(incidentId ? 'incidents.edit' : 'incidents.new'),
    farmId,
    subject: { table: 'incidents', id: incidentId },
    firstChoices: ['date', 'plotId'],
    initial: incident ? { ...bodyOf(incident), photos: noPhotoEdits } : blank,
    shape: ({ photos, ...body }) => incidentShape(body),
    async ask(body) {
      const slips = body.date === incident?.date ? [] : slipsInDay(body.date, today);
      return (await isDayOpen(body.date)) && (await confirmSlips(slips)) ? body : null;
    },
    save(body, baseRevision) {
      const { photos } = form.values;
      saveWithPhotos(local, 'incidents', { farmId, id: incidentId, baseRevision, body, photos });
      if (incidentId === undefined) noteEntry(body.date);
    },
  });

  return (
    <FormScreen form={form}>
      <PlotField farmId={farmId} day={form.values.date} {...form.field('plotId')} />
      <ChoiceField
        label={t('incidents.kind')}
        options={optionsOf(incidentKinds, (kind) => t(`incidents.kinds.${kind}`))}
        {...form.field('kind')}
      />
      <ChoiceField
        label={t('incidents.severity')}
        options={optionsOf(severities, (severity) => t(`incidents.severity${severity}`))}
        {...form.field('severity')}
      />
      <TextField multiline label={t('incidents.description')} {...form.field('description')} />
      <PhotoField farmId={farmId} subjectId={incidentId} {...form.field('photos')} />
      <EntryDayField
        isEdit={incidentId !== undefined}
        label={t('common.date')}
        {...form.field('date')}
      />
    </FormScreen>
  );
}

function startIncident(
  db: Database,
  { farmId, trapId }: Routes['IncidentForm'],
  today: Day,
  words: Words,
): Values {
  const [plotId = null] = startingPlotIds(db, farmId, today);
  const blank: Values = {
    date: today,
    plotId,
    kind: null,
    severity: null,
    description: '',
    status: 'open',
    treatmentIds: [],
    closedOn: null,
    trapId: null,
    photos: noPhotoEdits,
  };

  const trap = readRow(db, 'traps', trapId);
  const [count] = trap ? readJudgedCounts(db, trap.id, { until: today, limit: 1 }) : [];
  if (!trap || !count) return blank;

  const description = `${trap.pest}. ${describeCatch({ ...trap, ...count }, words)}`;
  return { ...blank, plotId: trap.plotId, trapId: trap.id, kind: 'pest', description };
}
