import { plotsOf } from '@notebook/domain/records/envelope';
import { type } from 'arktype';

import {
  bodyFrom,
  followChanges,
  refusalsOf,
  startValues,
} from '../../app/src/features/records/model/recordValues';
import { fieldErrorsOf } from '../../app/src/forms/fieldErrors';
import { wordsIn } from '../../app/src/i18n/useWords';
import { aFarm, aPlot } from './builders';
import { recordModels } from './recordModels';

/**
 * Opens a record's form with no screen, makes each change in turn and saves. `action` is `new`, which
 * takes only the record's type, `edit` or `repeat`. Answers with the body, or with `{ errors }`.
 */
export function throughForm(
  action,
  record,
  changes,
  { plots = [aPlot()], today = '2027-06-15', preset } = {},
) {
  const model = recordModels[record.type];
  const source = action === 'new' ? undefined : { action, record, plots: plotsOf(record, plots) };
  const opened = startValues(model, {
    today,
    farm: aFarm(),
    plotIds: [plots[0].id],
    preset,
    source,
  });
  const values = changes.reduce(
    (held, change) => ({ ...held, ...followChanges(model, held, change) }),
    opened,
  );

  const chosen = plotsOf(values, plots);
  const body = bodyFrom(model, values, { plots: chosen, language: 'en' });
  if (body instanceof type.errors) return { errors: fieldErrorsOf(body, wordsIn.en) };

  const errors = refusalsOf(body, chosen, wordsIn.en);
  return Object.keys(errors).length > 0 ? { errors } : body;
}
