import { findProvince } from '@notebook/domain/codes/provinces';
import type { CampaignBody } from '@notebook/domain/farms/campaign';
import type { FarmBody } from '@notebook/domain/farms/farm';
import type { MachineBody } from '@notebook/domain/farms/machine';
import type { PersonBody } from '@notebook/domain/farms/person';
import { heldSinceOf, type PlotBody } from '@notebook/domain/farms/plot';
import { historyOfPlot } from '@notebook/domain/farms/plotHistory';
import { stateOn } from '@notebook/domain/farms/plotStates';

import type { Words } from '../i18n/useWords';
import type { Fact } from '../ui/Facts';
import { describeHistoryEntry, describePlotFacts } from './plotChangeWords';
import { describeAmount, fact, joinParts, yesOrNo } from './recordWords';

// The rows that a farm is set up with, field by field.

export function farmFacts(farm: FarmBody, { t }: Words): Fact[] {
  const texts = [
    'name',
    'holderName',
    'holderTaxId',
    'registryNo',
    'address',
    'town',
    'postalCode',
    'phone',
    'email',
    'reaCode',
    'regaCode',
  ] as const;
  return [
    ...texts.map((field) => fact(t(`farms.${field}`), farm[field])),
    fact(t('farms.province'), findProvince(farm.province)?.name ?? null),
    fact(t('farms.schemes'), farm.schemes.map((scheme) => t(`terms.schemes.${scheme}`)).join(', ')),
  ];
}

/** The plot as it first was, and then all that has changed since. */
export function plotFacts(plot: PlotBody, words: Words): Fact[] {
  const { t, format } = words;
  const { facts } = stateOn(plot, plot.plantings[0].from);
  const later = historyOfPlot(plot)
    .slice(1)
    .map((entry) => {
      const { title, details } = describeHistoryEntry(entry, words);
      return joinParts(format.day(entry.from), title, ...details);
    });

  return [
    fact(t('plots.name'), plot.name),
    ...describePlotFacts(facts, words),
    fact(t('plots.plantedOn'), plot.firstPlantedOn && format.day(plot.firstPlantedOn)),
    fact(t('plots.heldSince'), format.day(heldSinceOf(plot))),
    fact(t('plotHistory.title'), later.join('\n')),
  ];
}

export function campaignFacts({ start, end, status }: CampaignBody, words: Words): Fact[] {
  const { t, format } = words;
  return [
    fact(t('campaigns.start'), format.day(start)),
    fact(t('campaigns.end'), format.day(end)),
    fact(t('campaigns.closed'), yesOrNo(status === 'closed', words)),
  ];
}

export function personFacts(
  { name, taxId, ropoNumber, cards }: PersonBody,
  { t, format }: Words,
): Fact[] {
  const lines = cards.map(({ level, expiry }) =>
    joinParts(t(`crew.cardLevels.${level}`), format.day(expiry)),
  );
  return [
    fact(t('crew.personName'), name),
    fact(t('common.taxId'), taxId),
    fact(t('common.ropoNumber'), ropoNumber),
    fact(t('crew.cards'), lines.join('\n')),
  ];
}

export function machineFacts(machine: MachineBody, words: Words): Fact[] {
  const { t, format } = words;
  return [
    fact(t('crew.machineName'), machine.name),
    fact(t('crew.register'), t(`crew.registers.${machine.register}`)),
    fact(t('crew.registerNumber'), machine.registerNumber),
    fact(t('crew.tankCapacity'), describeAmount(machine.tankCapacityL, 'l', words)),
    fact(t('crew.handHeld'), yesOrNo(machine.handHeld, words)),
    fact(t('crew.boughtOn'), machine.boughtOn && format.day(machine.boughtOn)),
    fact(t('crew.inspections'), machine.inspections.map(format.day).join('\n')),
  ];
}
