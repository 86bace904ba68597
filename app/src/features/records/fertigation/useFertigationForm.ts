import type { Plot } from '@notebook/domain/farms/plot';
import type { Recipe } from '@notebook/domain/records/recipe';
import { type RecordBody, shapesByRecordType } from '@notebook/domain/records/record';
import type { Day } from '@notebook/domain/values/day';
import { type } from 'arktype';

import { useLocalData } from '../../../database/localData';
import { readCitedPlots, readRecipes } from '../../../database/queries/farms';
import { readJob } from '../../../database/queries/jobs';
import { readLatestRecords } from '../../../database/queries/records';
import { saveRow } from '../../../database/saveRow';
import { useFarmQuery, useLiveQuery } from '../../../database/useLiveQuery';
import type { FieldErrors } from '../../../forms/fieldErrors';
import { startingPlotIds } from '../../../forms/startingPlotIds';
import { useDraft } from '../../../forms/useDraft';
import { type Form, useDraftForm } from '../../../forms/useForm';
import { useSaveJob } from '../../../forms/useSaveRecord';
import { useWords, type Words } from '../../../i18n/useWords';
import type { RecordFormParameters } from '../../../routes';
import type { Database } from '../../../services/databases';
import { useToday } from '../../../services/useToday';
import { refusalsOf } from '../model/recordValues';
import { feedNames, isNameTaken, refusalsOfFeed } from './feedValues';
import {
  type FertigationValues,
  followFertigation,
  newRecipeFrom,
  partsFrom,
} from './fertigationValues';
import { type FertigationOpening, startFertigation } from './startFertigation';
import { useFertigationQuestions } from './useFertigationQuestions';

export type FertigationFormState = Form<FertigationValues> & {
  /** The chosen ones. */
  plots: Plot[];
  recipes: Recipe[];
};

export function useFertigationForm(parameters: RecordFormParameters): FertigationFormState {
  const { farmId, recordId } = parameters;
  const words = useWords();
  const local = useLocalData();
  const saveJob = useSaveJob();
  const askQuestions = useFertigationQuestions(farmId, recordId);
  const recipes = useFarmQuery(readRecipes, farmId);

  const draft = useDraft({
    title: words.t('fertigation.title'),
    farmId,
    subject: { table: 'records', id: recordId, part: 'fertigation' },
    firstChoices: ['date', 'endDate', 'plotIds'],
    together: [['date', 'endDate', 'isDaily', 'copiedDayCount', 'recipeName', ...feedNames]],
    initial: startFertigation(useLiveQuery(readOpening, parameters, useToday())),
  });
  const { values } = draft;
  const plots = useLiveQuery(readCitedPlots, [{ plotIds: values.plotIds }]);
  const update: typeof draft.update = (changes) => draft.update(followFertigation(values, changes));

  const form = useDraftForm(
    { ...draft, update },
    {
      shape: (typed) => partsFrom(typed, plots),
      check: (parts) => ({
        ...refusalsOfParts(parts, plots, words),
        ...refusalsOfFeed(values, words),
        ...refusalsOfAnalysis(values, words),
        ...(isNameTaken(values.newRecipeName, recipes) && {
          recipeName: words.t('fertigation.nameTaken'),
        }),
      }),
      ask: (parts) => askQuestions({ values, parts, plots }),
      save(parts, baseRevision) {
        const recipe = newRecipeFrom(values);
        if (recipe !== null) saveRow(local, 'recipes', { farmId, body: recipe });
        saveJob({ farmId, id: recordId, baseRevision, parts, photos: values.photos });
      },
    },
  );

  return { ...form, plots, recipes };
}

function readOpening(
  db: Database,
  { farmId, plotIds, recordId, repeatOf }: RecordFormParameters,
  today: Day,
): FertigationOpening {
  const parts = readJob(db, recordId ?? repeatOf);
  return {
    today,
    plotIds: startingPlotIds(db, farmId, today, plotIds),
    last: readLatestRecords(db, farmId, 'irrigation', 1)[0],
    lastOperatorId: readLatestRecords(db, farmId, 'fertiliser', 1)[0]?.operatorId,
    source: { action: repeatOf ? 'repeat' : 'edit', parts, plots: readCitedPlots(db, parts) },
  };
}

/** An area larger than its plots, or amounts that multiply into more digits than a record holds. */
function refusalsOfParts(parts: RecordBody[], plots: Plot[], words: Words): FieldErrors {
  const fits = (part: RecordBody) => !(shapesByRecordType[part.type](part) instanceof type.errors);
  return {
    ...(parts[0] && refusalsOf(parts[0], plots, words)),
    ...(!parts.every(fits) && { water: words.t('problems.out-of-range') }),
  };
}

/** No water holds so many milligrams a litre, and SIEX has no room for them. */
const tooConcentrated = 999;

function refusalsOfAnalysis(values: FertigationValues, { t }: Words): FieldErrors {
  const names = (['waterNitrogen', 'waterPhosphorus'] as const).filter(
    (name) => Number(values[name]) > tooConcentrated,
  );
  return Object.fromEntries(names.map((name) => [name, t('problems.out-of-range')]));
}
