import fc from 'fast-check';

import { startFeed } from '../../../app/src/assistant/feedDraft';
import { verdictOn } from '../../../app/src/assistant/mixView';
import { typedProduct } from '../../../app/src/components/fertilisers/searchFertilisers';
import { readJob } from '../../../app/src/database/queries/jobs';
import { saveJob } from '../../../app/src/database/saveJob';
import { catalogueOf, openTreatment } from '../../support/assistant';
import { aUse } from '../../support/builders';
import { aProduct } from '../../support/catalogue';
import { labelledUseOf } from '../bodies';
import { allPicked, somePicks } from '../choices';
import { isoDay } from '../ledger/days';
import { labels, spentCount } from '../ledger/labels';
import { factOn, hectaresOf } from '../ledger/plots';
import { withRecord } from '../ledger/records';
import { LabelCountError } from '../Phone';

const catalogue = catalogueOf(
  Object.keys(labels).map((name) =>
    aProduct({ regNo: name, name, uses: [aUse(labelledUseOf(name))] }),
  ),
);

/**
 * One product over plots of any crops, through the assistant. Some reach their plots by an edit,
 * which then takes a foliar feed out of the tank.
 */
export const step = {
  weight: 2,
  mostMoves: 2,
  choices: {
    plots: somePicks,
    product: fc.constantFrom(...Object.keys(labels)),
    daysAgo: fc.nat(45),
    isWidened: fc.boolean(),
  },
  move(ledger, { plots: picks, product, daysAgo, isWidened }) {
    const day = ledger.today - daysAgo;
    const cropOf = (plot) => factOn(plot, 'crop', day);
    const plots = allPicked(ledger.plots, picks).filter((plot) => !factOn(plot, 'archived', day));
    if (plots.length === 0) return null;

    const records = [...new Set(plots.map(cropOf))].map((crop, place) => {
      const own = plots.filter((plot) => cropOf(plot) === crop);
      const where = { plotNames: own.map(({ name }) => name), areaHa: hectaresOf(own, day) };
      return {
        type: 'treatment',
        mark: ledger.lastMark + 1 + place,
        day,
        product,
        amount: 1.5,
        isOfPass: true,
        ...where,
      };
    });
    return {
      after: records.reduce(withRecord, ledger),
      save: (phone) => savePass(phone, records, isWidened),
      isBlocked: records.some((record) => spentCount(ledger, record) !== null),
      days: [day],
      plotName: plots.at(-1).name,
    };
  },
};

function savePass(phone, records, isWidened) {
  const { local, farmId } = phone;
  const [{ day, product }] = records;
  const open = (route) =>
    openTreatment({ ...local, catalogue, today: isoDay(day) }, { farmId, ...route });
  const plotIds = records.flatMap(({ plotNames }) =>
    plotNames.map((name) => phone.plotIds.get(name)),
  );

  let form = open({});
  form.type({ plotIds, ...phone.crew, efficacy: 'good', justification: 'threshold' });
  form.type({ typedSpray: { per: 'hectare', litres: '200' } });
  form.choose({ regNo: product, name: product, pests: [] });
  form.typeInLine({ doseValue: '1.5' });
  if (verdictOn(form.view).blocks.some(({ code }) => code === 'too-many-applications'))
    throw new LabelCountError();

  let id;
  if (isWidened) {
    form.type({ feeds: [{ ...startFeed(typedProduct('10-5-5'), []), dose: '1', isShare: true }] });
    const afresh = form.parts();
    form.type({ plotIds: plotIds.slice(0, 1) });
    [id] = form.save();
    form = open({ recordId: id });
    form.type({ plotIds });
    expect(form.parts()).toEqual(afresh);
    expect(form.obstacle()).toBeNull();
    form.type({ feeds: [] });
  }

  const parts = form
    .parts()
    .map((part, place) => ({ ...part, notes: String(records[place].mark) }));
  const baseRevision = readJob(local.db, id)[0]?.revision;
  const ids = saveJob(local, { farmId, id, baseRevision, parts, photos: form.values.photos });
  for (const [place, { mark }] of records.entries()) phone.recordIds.set(mark, ids[place]);
}
