import { recordTypes } from '@notebook/domain/records/record';
import { addDays } from '@notebook/domain/values/day';
import fc from 'fast-check';

import { PlotRefusedError } from '../../app/src/database/plots/savePlots';
import { CampaignRefusedError } from '../../app/src/database/saveCampaigns';
import { ClosedCampaignError } from '../../app/src/errors/ClosedCampaignError';
import {
  anyDay,
  anyFarm,
  anyMachine,
  anyPerson,
  anyPlotIds,
  anyRecord,
  anyRows,
  landFacts,
  plantingFacts,
  plotIds,
} from './anyRows';
import { SyncedFarm, years } from './SyncedFarm';

/** The name of a method of `SyncedFarm`, and its arguments. */
const step = (...parts) =>
  fc.tuple(...parts.map((part) => (part instanceof fc.Arbitrary ? part : fc.constant(part))));

const anyPlotId = fc.constantFrom(...plotIds);
const anyType = fc.constantFrom(...recordTypes);
const rangeTypes = ['irrigation', 'fertiliser'];
const anyYear = fc.constantFrom(...years);
const anyChangeDay = fc.constantFrom('2026-10-01', '2027-02-01');
const anyChange = fc.oneof(
  ...Object.entries({ ...plantingFacts, ...landFacts }).map(([name, value]) =>
    fc.record({ [name]: value }),
  ),
);
const anyCropChange = fc.record({ crop: plantingFacts.crop, variety: plantingFacts.variety });
const plotEdit = (kind, fields) =>
  step('editPlot', anyPlotId, fc.record({ kind: fc.constant(kind), ...fields }));

const anyStep = fc.oneof(
  { arbitrary: step('save', 'records', anyRecord), weight: 4 },
  step('edit', 'records', anyType, fc.record({ plotIds: anyPlotIds })),
  step(
    'edit',
    'records',
    anyType.filter((type) => !['grazing', ...rangeTypes].includes(type)),
    fc.record({ date: anyDay }),
  ),
  step(
    'edit',
    'records',
    fc.constantFrom(...rangeTypes),
    anyDay.map((date) => ({ date, endDate: addDays(date, 9) })),
  ),
  step('delete', 'records', anyType),
  step('correctPlot', anyPlotId, anyChange, anyDay),
  step('correctPlot', anyPlotId, anyCropChange, anyDay),
  plotEdit('details', { day: anyDay, from: anyChangeDay, changes: anyChange }),
  plotEdit('planting', { from: anyChangeDay, changes: anyCropChange }),
  plotEdit('removal', { from: anyChangeDay }),
  step('save', 'people', anyPerson),
  step('save', 'machines', anyMachine),
  step('save', 'farms', anyFarm),
  step('endCampaignOn', 2026, fc.constantFrom('2026-08-31', '2026-12-31', '2027-03-31')),
  step('close', anyYear),
  step('reopen', anyYear),
);

export const anyHistory = fc.noBias(
  fc.record({
    rows: anyRows,
    steps: fc.array(anyStep, { maxLength: 20, size: 'max' }),
  }),
);

const refusals = [ClosedCampaignError, PlotRefusedError, CampaignRefusedError];

/** Gives the farm at its start, and after each step that the app allows. */
export function* play({ rows, steps }) {
  const farm = new SyncedFarm(rows);
  yield { farm, step: [] };
  for (const [method, ...values] of steps) {
    try {
      farm[method](...values);
    } catch (error) {
      if (refusals.some((refusal) => error instanceof refusal)) continue;
      throw error;
    }
    yield { farm, step: [method, ...values] };
  }
}
