import { pick } from '@notebook/domain/values/pick';
import fc from 'fast-check';

import { saved } from '../support/builders';
import { throughForm } from '../support/recordForms';
import { anyChangeOf, anyFilling, someOf, valuesOf } from './forms/fields';
import {
  areaOnOpening,
  areaShown,
  days,
  plots,
  plotsOfOneCrop,
  today,
  typedOn,
} from './forms/land';
import { recordForms } from './forms/recordForms';
import { runsOf } from './runs';

describe.each(Object.entries(recordForms))('the %s form', (type, form) => {
  const frame = {
    date: days,
    plotIds: [...plotsOfOneCrop, ['north', 'grove']],
    ...(form.hasArea && { areaHa: [null, '0.5', '2', '3.5'] }),
    notes: ['', 'By the gate'],
  };
  const fields = { ...frame, ...form.fields };

  const shownOn = (sheet) => ({
    ...valuesOf(fields, sheet),
    ...(form.hasArea && { areaHa: areaShown(sheet) }),
    ...form.showsInstead?.(sheet),
  });

  const changed = (sheet, change) => ({
    ...typedOn(sheet, change),
    ...form.alsoChanges?.(sheet, change),
  });

  const opened = (action, facts) => ({
    ...facts,
    ...Object.fromEntries(Object.entries(form.opensWith ?? {}).filter(([name]) => !facts[name])),
    ...(form.hasArea && areaOnOpening(action, facts)),
    ...(action === 'repeat' && { date: today, notes: '', ...form.notRepeated }),
  });

  /** A stage's label is shown, but never typed. */
  function enterAfresh({ stageLabel, ...facts }) {
    const entries = Object.entries(facts).map(([name, value]) => ({ [name]: value }));
    return throughForm('new', { type }, entries, { plots, today });
  }

  const anyFirstEntry = anyFilling(fields)
    .map(shownOn)
    .filter((facts) => !enterAfresh(facts).errors);
  const anyPicks = form.picks ? [fc.constantFrom(...form.picks)] : [];
  const anyVisit = fc.record({
    action: fc.constantFrom('edit', 'repeat'),
    changes: someOf(anyChangeOf(frame), anyChangeOf(form.fields), ...anyPicks),
  });

  test('saves what it shows, as a new one would, after any edits and repeats', () => {
    let savedCount = 0;

    function visit(facts, { action, changes }) {
      const body = throughForm(action, saved(enterAfresh(facts)), changes, { plots, today });
      const shown = shownOn(changes.reduce(changed, opened(action, facts)));

      expect(body).toEqual(enterAfresh(shown));
      if (body.errors) return facts;

      const leftOut = (form.optional ?? []).filter((name) => !shown[name]);
      expect(leftOut.filter((name) => name in body)).toEqual([]);
      expect({ ...body, ...pick(shown, leftOut) }).toMatchObject(shown);
      savedCount += 1;
      return shown;
    }

    const runs = runsOf(60);
    const anyVisits = fc.array(anyVisit, { minLength: 1, maxLength: 3 });
    fc.assert(
      fc.property(anyFirstEntry, fc.noBias(anyVisits), (facts, visits) => {
        visits.reduce(visit, facts);
      }),
      runs,
    );

    // A form that refused everything would keep the promise too.
    expect(savedCount).toBeGreaterThan(runs.numRuns / 2);
  });
});
