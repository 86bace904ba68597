import { findProvince } from '@notebook/domain/codes/provinces';
import { findCrop, plantingName } from '@notebook/domain/crops/crops';
import { advisorsAmong } from '@notebook/domain/farms/member';
import type { Cover, IrrigationSystem } from '@notebook/domain/farms/plot';
import { type PlotFacts, type PlotState, statesInUse } from '@notebook/domain/farms/plotStates';
import { lacksEnclosure, splitSigpacReference } from '@notebook/domain/farms/sigpac';
import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import { latestDay, spanishDate } from '@notebook/domain/values/day';

import { yesOrNo } from '../../describe/recordWords';
import { advisorTable } from './advisors';
import { crewOf, numbered } from './layouts';
import {
  dated,
  exact,
  type ReportColumn,
  type ReportTable,
  spanish,
  tableOf,
  textOf,
} from './reportTable';

const { t } = spanish;

/** A cell with room to sign in. */
export const roomToSign = '\n\n\n';

/** The official notebook's codes for how pests are managed, the strictest first. None where the app cannot know. */
function pestManagementOf(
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

const wateringCodes: Record<IrrigationSystem, string> = {
  gravity: 'GRA',
  'fixed-sprinkler': 'ASP',
  'mobile-sprinkler': 'ASP',
  'micro-sprinkler': 'LOC',
  fogging: 'LOC',
  drip: 'LOC',
  'open-hydroponic': 'LOC',
  'closed-hydroponic': 'LOC',
};
const coverLetters: Record<Cover, string> = {
  'open-air': 'AL',
  net: 'M',
  'low-cover': 'BP',
  greenhouse: 'INV',
};
const sigpacHeads = [
  ['province', 'Prov.'],
  ['municipality', 'Mun.'],
  ['aggregate', 'Agreg.'],
  ['zone', 'Zona'],
  ['polygon', 'Pol.'],
  ['parcel', 'Parc.'],
  ['enclosure', 'Rec.'],
] as const;
const legend =
  'SEC secano, ASP aspersión, LOC localizado, GRA gravedad. AL aire libre, M malla, BP bajo plástico, INV invernadero. AE ecológica, PI integrada, CP certificación privada, AS asistida de asesor.';

type Column = ReportColumn<PlotFacts>;

/** A row for each plot, and another from each sowing or change that these columns show. */
function plotTable(
  { plots, campaign }: CampaignBook,
  title: string,
  columns: Column[],
): ReportTable {
  const cellsOf = ({ facts }: PlotState) =>
    columns.map(({ cell }) => textOf(cell(facts))).join('\n');
  const rows = numbered(plots).flatMap((plot) =>
    statesInUse(plot, campaign)
      .filter((state, index, states) => {
        const previous = states[index - 1];
        return !previous || !state.continues || cellsOf(state) !== cellsOf(previous);
      })
      .map(({ from, facts }, index) => ({
        ...facts,
        number: plot.number,
        name: index === 0 ? plot.name : `${plot.name}\ndesde ${spanishDate(from)}`,
      })),
  );
  return tableOf<(typeof rows)[number]>(title, rows, [
    { head: 'Nº de orden', width: 10, cell: ({ number }) => exact(number) },
    { head: 'Parcela', width: 30, cell: ({ name }) => name },
    ...columns,
  ]);
}

/** Section 2 of the official notebook. */
export function plotTables(
  book: CampaignBook,
): [agronomic: ReportTable, environmental: ReportTable] {
  const crop: Column[] = [
    { head: 'Especie', width: 24, cell: (row) => plantingName(row, 'es') },
    { head: 'Variedad', width: 20, cell: ({ variety }) => variety },
  ];

  const agronomic = plotTable(book, '2.1 Datos identificativos y agronómicos de las parcelas', [
    ...sigpacHeads.map(([part, head]): Column => ({
      head,
      width: 11,
      cell: ({ sigpacRef }) =>
        part === 'enclosure' && lacksEnclosure(sigpacRef)
          ? ''
          : exact(splitSigpacReference(sigpacRef)?.[part]),
    })),
    { head: 'Uso SIGPAC', width: 13, cell: ({ landUse }) => landUse },
    { head: 'Superficie SIGPAC (ha)', width: 16, cell: ({ sigpacAreaHa }) => exact(sigpacAreaHa) },
    { head: 'Superficie cultivada (ha)', width: 16, cell: ({ areaHa }) => exact(areaHa) },
    ...crop,
    { head: 'Código EPPO', width: 13, cell: (row) => findCrop(row.crop)?.eppoCode ?? '' },
    {
      head: 'Secano o regadío',
      width: 13,
      cell: ({ irrigated, irrigationSystem }) =>
        !irrigated ? 'SEC' : irrigationSystem ? wateringCodes[irrigationSystem] : 'Regadío',
    },
    { head: 'Aire libre o protegido', width: 15, cell: ({ cover }) => coverLetters[cover] },
    { head: 'GIP', width: 8, cell: ({ organic }) => pestManagementOf(book, organic)[0] ?? '' },
  ]);

  const environmental = plotTable(book, '2.2 Datos medioambientales de las parcelas', [
    ...crop,
    { head: 'Referencia catastral', width: 32, cell: ({ cadastralRef }) => cadastralRef },
    {
      head: 'Captación de agua de consumo',
      width: 24,
      cell: ({ waterPoint }) => t(`plots.waterPoints.${waterPoint}`),
    },
    {
      head: 'Distancia (m)',
      width: 14,
      cell: ({ waterPointDistanceM }) => exact(waterPointDistanceM),
    },
    {
      head: 'En zona específica',
      width: 18,
      cell: ({ protectedZone }) => t(`plots.protectedZones.${protectedZone}`),
    },
    {
      head: 'Zona vulnerable a nitratos',
      width: 20,
      cell: ({ nitrateZone }) => yesOrNo(nitrateZone, spanish),
    },
  ]);
  return [{ ...agronomic, remark: legend }, environmental];
}
