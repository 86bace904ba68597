import { findProvince } from '@notebook/domain/codes/provinces';
import { plantingName } from '@notebook/domain/crops/crops';
import type { Cover, IrrigationSystem } from '@notebook/domain/farms/plot';
import { splitSigpacReference } from '@notebook/domain/farms/sigpac';
import { type CampaignBook, plantingsIn } from '@notebook/domain/notebook/campaignBook';
import type { Signer } from '@notebook/domain/recommendations/signature';
import { recordsOfType } from '@notebook/domain/records/record';
import { latestDay, spanishDate } from '@notebook/domain/values/day';

import { yesOrNo } from '../../describe/recordWords';
import { numbered } from './layouts';
import { exact, type Register, type RegisterColumn, spanish, tableOf } from './reportTable';

const { t } = spanish;

/** A cell with room to sign in. */
export const roomToSign = '\n\n\n';

function signersOf(book: CampaignBook): Signer[] {
  const signers = recordsOfType(book.records, 'treatment').flatMap(
    (treatment) => book.signerOf(treatment) ?? [],
  );
  return [...new Map(signers.map((signer) => [signer.name, signer])).values()];
}

export function advisorsOf(book: CampaignBook): Pick<Signer, 'name' | 'taxId' | 'ropoNumber'>[] {
  const signers = signersOf(book);
  const linked = book.members.filter(
    ({ role, displayName }) =>
      role === 'advisor' && !signers.some(({ name }) => name === displayName),
  );
  return [
    ...signers,
    ...linked.map(({ displayName }) => ({ name: displayName, taxId: '', ropoNumber: '' })),
  ];
}

/** The official notebook's code for how pests are managed. Empty where the app cannot know. */
function pestManagementOf(
  { farm, members }: CampaignBook,
  isOrganic = farm.schemes.includes('organic'),
): string {
  if (isOrganic) return 'AE';
  if (farm.schemes.includes('integrated')) return 'PI';
  if (farm.schemes.includes('global-gap')) return 'CP';
  return members.some(({ role }) => role === 'advisor') ? 'AS' : '';
}

/** Section 1 of the official notebook. */
export function holdingRegisters(book: CampaignBook): Register[] {
  const { farm, campaign } = book;

  return [
    tableOf(
      '1.1 Datos generales de la explotación',
      [farm],
      [
        ['Explotación', 40, ({ name }) => name],
        ['Titular: nombre y apellidos o razón social', 50, ({ holderName }) => holderName],
        ['NIF', 18, ({ holderTaxId }) => holderTaxId],
        ['Nº de registro de explotaciones', 26, ({ registryNo }) => registryNo],
        ['Código REA', 24, ({ reaCode }) => reaCode],
        ['Código REGA', 24, ({ regaCode }) => regaCode],
        ['Periodo', 34, () => `${spanishDate(campaign.start)} a ${spanishDate(campaign.end)}`],
      ],
    ),
    tableOf(
      '',
      [farm],
      [
        ['Dirección', 40, ({ address }) => address],
        ['Localidad', 24, ({ town }) => town],
        ['C. postal', 13, ({ postalCode }) => postalCode],
        ['Provincia', 20, ({ province }) => findProvince(province)?.name ?? ''],
        ['Teléfono', 18, ({ phone }) => phone],
        ['Correo electrónico', 38, ({ email }) => email],
        ['Firma del titular o representante, y fecha', 55, () => roomToSign],
      ],
    ),
    tableOf('1.2 Personas o empresas que intervienen en los tratamientos', numbered(book.people), [
      ['Nº de orden', 12, ({ number }) => exact(number)],
      ['Nombre y apellidos o empresa', 55, ({ name }) => name],
      ['NIF', 18, ({ taxId }) => taxId],
      ['Nº inscripción ROPO', 24, ({ ropoNumber }) => ropoNumber],
      [
        'Tipo de carné y validez',
        45,
        ({ cards }) =>
          cards
            .map(
              ({ level, expiry }) =>
                `${t(`crew.cardLevels.${level}`)}, hasta el ${spanishDate(expiry)}`,
            )
            .join('\n'),
      ],
    ]),
    tableOf('1.3 Equipos de aplicación', numbered(book.machines), [
      ['Nº de orden', 12, ({ number }) => exact(number)],
      [
        'Descripción del equipo',
        55,
        ({ name, handHeld }) => (handHeld ? `${name} (manual)` : name),
      ],
      ['Nº inscripción ROMA o REGANIP', 32, ({ registerNumber }) => registerNumber],
      ['Fecha de adquisición', 24, ({ boughtOn }) => boughtOn && spanishDate(boughtOn)],
      [
        'Fecha de la última inspección',
        31,
        ({ inspections }) =>
          spanishDate(latestDay(inspections.filter((day) => day <= campaign.end)) ?? ''),
      ],
    ]),
    tableOf('1.4 Asesor, agrupación o entidad de asesoramiento', advisorsOf(book), [
      ['Nombre o razón social', 67, ({ name }) => name],
      ['NIF', 18, ({ taxId }) => taxId],
      ['Nº de identificación (ROPO)', 32, ({ ropoNumber }) => ropoNumber],
      ['Tipo de explotación', 37, () => pestManagementOf(book)],
    ]),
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

/** Section 2: a row for each crop that each plot had in the campaign. */
export function plotRegisters(book: CampaignBook): Register[] {
  const rows = numbered(book.plots).flatMap((plot) =>
    plantingsIn(plot, book.campaign).map((planting) => ({ ...plot, ...planting })),
  );
  type Column = RegisterColumn<(typeof rows)[number]>;
  const identity: Column[] = [
    ['Nº de orden', 10, ({ number }) => exact(number)],
    ['Parcela', 30, ({ name }) => name],
  ];
  const crop: Column[] = [
    ['Especie', 24, (row) => plantingName(row, 'es')],
    ['Variedad', 20, ({ variety }) => variety],
  ];

  const agronomic = tableOf('2.1 Datos identificativos y agronómicos de las parcelas', rows, [
    ...identity,
    ...sigpacHeads.map(([part, head]): Column => [
      head,
      11,
      ({ sigpacRef }) => exact(splitSigpacReference(sigpacRef)?.[part]),
    ]),
    ['Uso SIGPAC', 13, ({ landUse }) => landUse],
    ['Superficie SIGPAC (ha)', 16, ({ sigpacAreaHa }) => exact(sigpacAreaHa)],
    ['Superficie cultivada (ha)', 16, ({ areaHa }) => exact(areaHa)],
    ...crop,
    [
      'Secano o regadío',
      13,
      ({ irrigated, irrigationSystem }) =>
        !irrigated ? 'SEC' : irrigationSystem ? wateringCodes[irrigationSystem] : 'Regadío',
    ],
    ['Aire libre o protegido', 15, ({ cover }) => coverLetters[cover]],
    ['GIP', 8, ({ organic }) => pestManagementOf(book, organic)],
  ]);

  const environmental = tableOf('2.2 Datos medioambientales de las parcelas', rows, [
    ...identity,
    ...crop,
    ['Referencia catastral', 32, ({ cadastralRef }) => cadastralRef],
    ['Captación de agua de consumo', 24, ({ waterPoint }) => t(`plots.waterPoints.${waterPoint}`)],
    ['Distancia (m)', 14, ({ waterPointDistanceM }) => exact(waterPointDistanceM)],
    ['En zona específica', 18, ({ protectedZone }) => t(`plots.protectedZones.${protectedZone}`)],
    ['Zona vulnerable a nitratos', 20, ({ nitrateZone }) => yesOrNo(nitrateZone, spanish)],
  ]);
  return [{ ...agronomic, remark: legend }, environmental];
}
