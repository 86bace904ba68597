import { findProvince } from '@notebook/domain/codes/provinces';
import { advisorsAmong } from '@notebook/domain/farms/member';
import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import { latestDay, spanishDate } from '@notebook/domain/values/day';

import { advisorTable } from './advisors';
import { crewOf, numbered } from './layouts';
import { dated, exact, type ReportTable, spanish, tableOf } from './reportTable';

const { t } = spanish;

/** A cell with room to sign in. */
export const roomToSign = '\n\n\n';

/** The official notebook's codes for how pests are managed, the strictest first. None where the app cannot know. */
export function pestManagementOf(
  { farm, members }: CampaignBook,
  isOrganic = farm.schemes.includes('organic'),
): string[] {
  const certified = [
    isOrganic && 'AE',
    farm.schemes.includes('integrated') && 'PI',
    farm.schemes.includes('global-gap') && 'CP',
  ].filter((code) => code !== false);
  return certified.length === 0 && advisorsAmong(members).length > 0 ? ['AS'] : certified;
}

/** Section 1 of the official notebook. */
export function holdingTables(book: CampaignBook): ReportTable[] {
  const { farm, campaign } = book;

  return [
    tableOf(
      '1.1 Datos generales de la explotación',
      [farm],
      [
        { head: 'Explotación', width: 40, cell: ({ name }) => name },
        {
          head: 'Titular: nombre y apellidos o razón social',
          width: 50,
          cell: ({ holderName }) => holderName,
        },
        { head: 'NIF', width: 18, cell: ({ holderTaxId }) => holderTaxId },
        {
          head: 'Nº de registro de explotaciones',
          width: 26,
          cell: ({ registryNo }) => registryNo,
        },
        { head: 'Código REA', width: 24, cell: ({ reaCode }) => reaCode },
        { head: 'Código REGA', width: 24, cell: ({ regaCode }) => regaCode },
        {
          head: 'Periodo',
          width: 34,
          cell: () => `${spanishDate(campaign.start)} a ${spanishDate(campaign.end)}`,
        },
      ],
    ),
    tableOf(
      '',
      [farm],
      [
        { head: 'Dirección', width: 40, cell: ({ address }) => address },
        { head: 'Localidad', width: 24, cell: ({ town }) => town },
        { head: 'C. postal', width: 13, cell: ({ postalCode }) => postalCode },
        {
          head: 'Provincia',
          width: 20,
          cell: ({ province }) => findProvince(province)?.name ?? '',
        },
        { head: 'Teléfono', width: 18, cell: ({ phone }) => phone },
        { head: 'Correo electrónico', width: 38, cell: ({ email }) => email },
        { head: 'Firma del titular o representante, y fecha', width: 55, cell: () => roomToSign },
      ],
    ),
    ...crewTables(book),
  ];
}

export function crewTables(
  book: CampaignBook,
): [people: ReportTable, machines: ReportTable, advisors: ReportTable] {
  const { people, machines } = crewOf(book);

  return [
    tableOf('1.2 Personas o empresas que intervienen en los tratamientos', numbered(people), [
      { head: 'Nº de orden', width: 12, cell: ({ number }) => exact(number) },
      { head: 'Nombre y apellidos o empresa', width: 55, cell: ({ name }) => name },
      { head: 'NIF', width: 18, cell: ({ taxId }) => taxId },
      { head: 'Nº inscripción ROPO', width: 24, cell: ({ ropoNumber }) => ropoNumber },
      {
        head: 'Tipo de carné y validez',
        width: 45,
        cell: ({ cards }) =>
          cards
            .map(
              ({ level, expiry }) =>
                `${t(`crew.cardLevels.${level}`)}, hasta el ${spanishDate(expiry)}`,
            )
            .join('\n'),
      },
    ]),
    tableOf('1.3 Equipos de aplicación', numbered(machines), [
      { head: 'Nº de orden', width: 12, cell: ({ number }) => exact(number) },
      {
        head: 'Descripción del equipo',
        width: 55,
        cell: ({ name, handHeld }) => (handHeld ? `${name} (manual)` : name),
      },
      {
        head: 'Nº inscripción ROMA o REGANIP',
        width: 32,
        cell: ({ register, registerNumber }) =>
          registerNumber && `${register.toUpperCase()} ${registerNumber}`,
      },
      {
        head: 'Fecha de adquisición',
        width: 24,
        cell: ({ boughtOn }) => dated(boughtOn),
      },
      {
        head: 'Fecha de la última inspección',
        width: 31,
        cell: ({ inspections }) =>
          dated(latestDay(inspections.filter((day) => day <= book.campaign.end))),
      },
    ]),
    advisorTable(book, pestManagementOf(book).join(', ')),
  ];
}
