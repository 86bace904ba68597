import { findProvince } from '@notebook/domain/codes/provinces';
import type { CampaignBody } from '@notebook/domain/farms/campaign';
import type { FarmBody } from '@notebook/domain/farms/farm';
import type { MachineBody } from '@notebook/domain/farms/machine';
import type { PersonBody } from '@notebook/domain/farms/person';
import type { PlotBody } from '@notebook/domain/farms/plot';

import type { Words } from '../i18n/useWords';
import type { Fact } from '../ui/Facts';
import { describeGrowing, describePlanting } from './plotWords';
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

export function plotFacts(plot: PlotBody, words: Words): Fact[] {
  const { t, format } = words;
  const texts = ['name', 'cadastralRef', 'sigpacRef', 'landUse'] as const;
  const plantings = plot.plantings.map((planting) =>
    joinParts(
      format.day(planting.from),
      describePlanting(planting, words),
      describeGrowing(planting, words),
    ),
  );

  return [
    ...texts.map((field) => fact(t(`plots.${field}`), plot[field])),
    fact(t('terms.crop'), plantings.join('\n')),
    fact(t('plots.sigpacArea'), describeAmount(plot.sigpacAreaHa, 'ha', words)),
    fact(t('plots.nitrateZone'), yesOrNo(plot.nitrateZone, words)),
    fact(t('plots.protectedZone'), t(`plots.protectedZones.${plot.protectedZone}`)),
    fact(t('plots.waterPoint'), t(`plots.waterPoints.${plot.waterPoint}`)),
    fact(t('plots.waterPointDistance'), describeAmount(plot.waterPointDistanceM, 'm', words)),
    fact(t('plots.archived'), yesOrNo(plot.archived, words)),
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
