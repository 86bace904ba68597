import { isDeepStrictEqual } from 'node:util';
import { readUses } from '@notebook/catalogue/readCatalogue';
import { type } from 'arktype';

import { lineOfUses, moveForProduct } from '../../app/src/assistant/lineChoices';
import {
  readAround,
  readExcused,
  readRecognised,
  readTodaysLabels,
  typedProductsIn,
} from '../../app/src/assistant/mixFacts';
import { viewMix } from '../../app/src/assistant/mixView';
import { obstacleTo } from '../../app/src/assistant/obstacles';
import { afterMove } from '../../app/src/assistant/steps';
import { readGrowers } from '../../app/src/database/queries/growers';
import { readJob } from '../../app/src/database/queries/jobs';
import { readRow } from '../../app/src/database/readRows';
import { saveJob } from '../../app/src/database/saveJob';
import { readClientPlan } from '../../app/src/features/recommendations/clientPlans';
import {
  parseTerms,
  recommendationOf,
  startRecommendation,
} from '../../app/src/features/recommendations/recommendationDraft';
import {
  startTreatmentForMany,
  treatmentJobOf,
} from '../../app/src/features/treatments/many/treatmentForMany';
import { parsePass, startTreatment } from '../../app/src/features/treatments/treatmentDraft';
import { wordsIn } from '../../app/src/i18n/useWords';
import { aProduct, openCatalogue } from './catalogue';

/**
 * The assistant with no screens, on `{ db, catalogue, today }`. `type` is what a field does, and `move`
 * what a button does. It reads each fact once, so open another after changing the database.
 */
function openAssistant({ db, catalogue = null }, initial, purposeOf) {
  const known = new Map();
  function factsFor(purpose, { date, plotIds, lines }) {
    const regNos = [...new Set(lines.map(({ regNo }) => regNo))];
    const typed = typedProductsIn(lines);
    const once = (key, read) => {
      const text = JSON.stringify(key);
      return known.get(text) ?? known.set(text, read()).get(text);
    };
    return {
      around: once({ date, plotIds }, () => readAround(db, purpose, { date, plotIds })),
      excused: once('excused', () => readExcused(db, purpose)),
      recognised: once({ typed }, () => readRecognised(catalogue, typed)),
      labels: once(regNos, () => readTodaysLabels(catalogue, regNos)),
    };
  }

  const assistant = {
    type(changes) {
      const values = { ...assistant.values, ...changes };
      const purpose = purposeOf(values);
      Object.assign(assistant, {
        values,
        view: viewMix(values, purpose, factsFor(purpose, values)),
      });
    },
    move: (move) => assistant.type(afterMove(assistant.values, move)),
    typeInLine(changes) {
      const { values, step } = assistant.view;
      assistant.move({ type: 'change-line', draft: { ...values.lines[step.line], ...changes } });
    },
    choose: (found) => assistant.move(moveForProduct(catalogue, found, assistant.view.growings)),
    usesOf: (regNo) =>
      readUses(catalogue.db, regNo, assistant.view.growing).map((use) =>
        lineOfUses(catalogue, { regNo }, [use]),
      ),
    obstacle: () => obstacleTo(assistant.view, wordsIn.en),
  };
  assistant.type(initial);
  return assistant;
}

export function catalogueOf(products = [aProduct()]) {
  return { db: openCatalogue(products), info: { version: '2027-05-28' } };
}

/** `parameters` are those of the route. `parts` are what Save would save, and `body` the first. */
export function openTreatment({ today = '2027-06-15', ...phone }, parameters = {}) {
  const { db } = phone;
  const { farmId = 'farm', recordId } = parameters;
  const purpose = { kind: 'treatment', farmId, saved: readJob(db, recordId) };
  const assistant = openAssistant(
    phone,
    startTreatment(db, { ...parameters, farmId }, today),
    () => purpose,
  );

  assistant.parts = () => {
    const { values, view } = assistant;
    return accepted(parsePass(values, view, readRow(db, 'machines', values.machineId)));
  };
  assistant.body = () => assistant.parts()[0];
  assistant.save = () =>
    saveJob(phone, {
      farmId,
      id: recordId,
      baseRevision: purpose.saved[0]?.revision,
      parts: assistant.parts(),
      photos: assistant.values.photos,
    });
  return assistant;
}

/** With no farm, it is for every client with a crop. `bodies` are what Send would save. */
export function openRecommendation({ today = '2027-06-15', ...phone }, farmId = null) {
  const assistant = openAssistant(
    phone,
    startRecommendation(phone.db, farmId, today),
    ({ growing }) =>
      farmId ? { kind: 'recommendation', farmId } : { kind: 'recommendation-to-many', growing },
  );

  assistant.bodies = (signer) => {
    const { values, view } = assistant;
    const plans = farmId
      ? [{ mix: view.mix, plots: view.around.plots }]
      : readGrowers(phone.db, values.date)
          .filter(({ growing }) => isDeepStrictEqual(growing, view.growing))
          .flatMap(({ farmIds }) => farmIds)
          .map((clientId) => readClientPlan(phone.db, clientId, view))
          .filter(({ mix }) => mix !== null);
    return plans.map((plan) => recommendationOf(plan, accepted(parseTerms(values)), signer));
  };
  return assistant;
}

/** `job` is what its last step checks on each client. */
export function openTreatmentForMany({ today = '2027-06-15', ...phone }) {
  const assistant = openAssistant(phone, startTreatmentForMany(today), ({ growing }) => ({
    kind: 'treatment-for-many',
    growing,
  }));
  assistant.job = () =>
    treatmentJobOf(assistant.values, assistant.view, { today, words: wordsIn.en });
  return assistant;
}

function accepted(parsed) {
  return parsed instanceof type.errors ? parsed.throw() : parsed;
}
