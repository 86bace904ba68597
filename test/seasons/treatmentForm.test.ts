import { nameTargets } from '@notebook/domain/records/lineTargets';
import fc from 'fast-check';

import { catalogueOf, openTreatment } from '../support/assistant';
import { aFarm, aMachine, aPerson, aUse, saved } from '../support/builders';
import { aProduct } from '../support/catalogue';
import { aRecommendation } from '../support/fieldBuilders';
import { saveRows } from '../support/localData';
import { valuesOf } from './forms/fields';
import { plots, today } from './forms/land';
import {
  afterGesture,
  anyFirstSheet,
  anyGestures,
  details,
  intervals,
  isPossible,
  names,
  opened,
  shownOn,
  tanks,
  totals,
  totalsIn,
} from './forms/treatmentForm';
import { openPhoneData, thenUndone } from './phoneData';
import { runsOf } from './runs';

const doseUnits = Object.keys(totals);
const regNoOf = (unit) => `ES-0000${doseUnits.indexOf(unit)}`;

const routes = {
  edit: { recordId: 'job' },
  repeat: { repeatOf: 'job' },
  adjust: { recommendationId: 'advice', adjusts: true },
};

function openPhone() {
  const local = { ...openPhoneData(), clock: { now: () => new Date(`${today}T10:00:00Z`) } };
  const machines = Object.entries(tanks).map(([id, tankCapacityL]) =>
    aMachine({ id, tankCapacityL }),
  );
  saveRows(local, { farms: [aFarm()], plots, machines, people: [aPerson()] });

  const products = doseUnits.map((unit) =>
    aProduct({
      regNo: regNoOf(unit),
      otherNames: names.slice(1),
      measure: 'kg',
      uses: Object.entries(intervals).map(([pest, safetyDays]) =>
        aUse({ crop: 'all-plants', unit, pest, safetyDays }),
      ),
    }),
  );
  return { ...local, today, catalogue: catalogueOf(products) };
}

function typeInto(form, { areaHa, spray, ...fields }) {
  form.type({
    ...fields,
    ...(areaHa !== undefined && { typedArea: areaHa && { ha: areaHa } }),
    ...(spray && { typedSpray: spray }),
  });
}

/** From the search to the review. */
function chooseProduct(form, { doseUnit, doseValue, productName, pests }) {
  form.choose({ regNo: regNoOf(doseUnit), name: productName, pests });
  form.typeInLine({ doseValue });
  form.move({ type: 'next' });
}

function makeGesture(form, { typed, added, pick, isRemoved, doseValue }) {
  if (typed) return typeInto(form, typed);
  if (added) {
    form.move({ type: 'add-line' });
    return chooseProduct(form, added);
  }

  form.move({ type: 'open-line', line: pick % form.values.lines.length });
  if (isRemoved) return form.move({ type: 'remove-line' });
  form.typeInLine({ doseValue });
  form.move({ type: 'back' });
}

function enterAfresh(phone, facts) {
  const { date, plotIds, areaHa, tankVolumeL } = facts;
  const [first, ...others] = facts.lines.flatMap((line) =>
    line.pests.map((pest) => ({ ...line, pests: [pest] })),
  );
  const form = openTreatment(phone);

  typeInto(form, { date, plotIds, areaHa, spray: { per: 'job', litres: tankVolumeL } });
  form.move({ type: 'next' });
  chooseProduct(form, first);
  for (const added of others) makeGesture(form, { added });
  typeInto(form, valuesOf(details, facts));
  return form.body();
}

/** Saves the treatment, and a recommendation of its mix. */
function store(phone, treatment) {
  const { date, plotIds, crop, areaHa, tankVolumeL, lines } = treatment;
  const advice = { id: 'advice', from: date, plotIds, crop, areaHa, tankVolumeL, lines };
  saveRows(phone, {
    records: [saved({ ...treatment, id: 'job' })],
    recommendations: [aRecommendation(advice)],
  });
}

function play(phone, firstSheet, visits) {
  let shown = shownOn(firstSheet);
  let fresh = enterAfresh(phone, shown);

  for (const { action, gestures } of visits) {
    store(phone, fresh);
    const form = openTreatment(phone, routes[action]);
    if (action === 'adjust') form.move({ type: 'next' });

    let sheet = opened(action, shown);
    for (const gesture of gestures) {
      if (!isPossible(sheet, gesture)) continue;
      makeGesture(form, gesture);
      sheet = afterGesture(sheet, gesture);
    }

    const body = form.body();
    shown = shownOn(sheet);
    fresh = enterAfresh(phone, shown);
    const lines = body.lines.map((line) => ({ ...line, pests: nameTargets(line).split('; ') }));
    expect({ ...body, lines }).toMatchObject(shown);
    expect(body).toEqual({ ...fresh, recommendationId: routes[action].recommendationId ?? null });
    expect(body.lines.map(({ totalProduct }) => Number(totalProduct))).toEqual(
      totalsIn(shown).map((total) => expect.closeTo(total, 5)),
    );
  }
}

test('the assistant saves what it shows, as a new one would, after any edits, repeats and adjustments', () => {
  const phone = openPhone();
  const anyVisit = fc.record({
    action: fc.constantFrom(...Object.keys(routes)),
    gestures: anyGestures,
  });
  const anyVisits = fc.noBias(fc.array(anyVisit, { minLength: 1, maxLength: 3 }));

  fc.assert(
    fc.property(anyFirstSheet, anyVisits, (sheet, visits) =>
      thenUndone(phone, () => play(phone, sheet, visits)),
    ),
    runsOf(25),
  );
});
