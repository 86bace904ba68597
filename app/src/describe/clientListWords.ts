// A list of clients, before it is imported.
import type { PlannedClient } from '@notebook/domain/client-lists/planClient';
import { changesCrew } from '@notebook/domain/client-lists/planCrew';
import { findProvince } from '@notebook/domain/codes/provinces';
import type { FarmBody } from '@notebook/domain/farms/farm';
import type { MachineBody } from '@notebook/domain/farms/machine';
import type { PersonBody } from '@notebook/domain/farms/person';
import { savesAnything } from '@notebook/domain/plot-lists/planImport';
import { sum } from '@notebook/domain/values/decimal';

import type { Words } from '../i18n/useWords';
import { joinParts } from './recordWords';

/** Some fields of a farm, a person or a machine. */
type Details = Partial<FarmBody & PersonBody & MachineBody>;

/** A line for each field that is there. With `before`, each says what it was. */
export function describeDetails(details: Details, words: Words, before: Details = {}): string[] {
  const old = fieldsOf(before, words);
  return fieldsOf(details, words).flatMap(([label, value], index) => {
    const was = old[index]?.[1];
    return value ? `${label}: ${was ? `${was} → ` : ''}${value}` : [];
  });
}

function fieldsOf(
  details: Details,
  { t, format }: Words,
): [label: string, value?: string | null][] {
  const { schemes, cards, inspections, tankCapacityL, boughtOn, province = null } = details;
  return [
    [t('common.name'), details.name],
    [t('plotImport.meanings.holderName'), details.holderName],
    ['NIF', details.holderTaxId ?? details.taxId],
    [t('farms.reaCode'), details.reaCode],
    [t('farms.regaCode'), details.regaCode],
    [t('farms.registryNo'), details.registryNo],
    [t('farms.schemes'), schemes?.map((scheme) => t(`terms.schemes.${scheme}`)).join(', ')],
    [t('farms.address'), details.address],
    [t('farms.town'), details.town],
    [t('farms.postalCode'), details.postalCode],
    [t('farms.province'), findProvince(province)?.name],
    [t('farms.phone'), details.phone],
    [t('farms.email'), details.email],
    [t('plotImport.meanings.ropoNumber'), details.ropoNumber],
    [
      t('plotImport.meanings.cardExpiry'),
      cards
        ?.map(({ level, expiry }) => `${format.day(expiry)} (${t(`crew.cardLevels.${level}`)})`)
        .join(', '),
    ],
    [t('crew.registerNumber'), details.registerNumber],
    [t('plotImport.meanings.tankCapacityL'), tankCapacityL && format.exact(tankCapacityL)],
    [t('crew.boughtOn'), boughtOn && format.day(boughtOn)],
    [t('crew.inspections'), inspections?.map((day) => format.day(day)).join(', ')],
  ];
}

/** What importing these clients adds or changes, in counts. */
export function describeSavings(clients: PlannedClient[], { t, format }: Words): string {
  const plots = clients.flatMap((client) => client.plots).filter(savesAnything);
  const areas = plots.flatMap((planned) => (planned.kind === 'new' ? planned.facts.areaHa : []));
  const counts = [
    ['updatedPlots', plots.length - areas.length],
    ['people', clients.flatMap(({ people }) => people).filter(changesCrew).length],
    ['machines', clients.flatMap(({ machines }) => machines).filter(changesCrew).length],
    ['details', clients.flatMap(({ details }) => Object.keys(details.changes)).length],
  ] as const;

  return joinParts(
    ...(areas.length > 0
      ? [t('plotImport.fresh', { count: areas.length }), format.rounded(sum(areas), 'ha')]
      : []),
    ...counts.flatMap(([key, count]) => (count > 0 ? t(`clientImport.${key}`, { count }) : [])),
  );
}
