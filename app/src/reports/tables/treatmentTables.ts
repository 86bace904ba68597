import { areaOn } from '@notebook/domain/farms/plot';
import type { Signer } from '@notebook/domain/recommendations/signature';
import type { NonChemical } from '@notebook/domain/records/nonChemical';
import { perHectare } from '@notebook/domain/records/perHectare';
import type { ProductLine } from '@notebook/domain/records/productLine';
import { recordsOfType } from '@notebook/domain/records/record';
import type { StoreTreatment } from '@notebook/domain/records/storeTreatment';
import type { TreatedSeed } from '@notebook/domain/records/treatedSeed';
import type { Efficacy, Justification, Treatment } from '@notebook/domain/records/treatment';
import { spanishDate } from '@notebook/domain/values/day';

import { doseUnitText, safetyText } from '../../describe/limitWords';
import { describeAmount, joinParts } from '../../describe/recordWords';
import { describeDose } from '../../describe/treatmentWords';
import { type Entry, type Layout, notesOf } from './layouts';
import {
  exact,
  type Register,
  type RegisterColumn,
  rounded,
  spanish,
  tableOf,
} from './reportTable';

const { t } = spanish;

/** Alone in a cell, a small l would pass for a one. */
const measureSigns = { l: 'L', kg: 'kg', units: t('catalogue.units') };

export type LineEntry = Entry<Treatment> & { line: ProductLine };

export function lineEntriesOf(layout: Layout): LineEntry[] {
  return layout
    .entriesOf('treatment')
    .flatMap((entry) => entry.record.lines.map((line) => ({ ...entry, line })));
}

type Controlled = { record: { justification: Justification | null; efficacy: Efficacy | null } };

export const reasonColumn: RegisterColumn<Controlled> = [
  'Justificación de la actuación',
  24,
  ({ record }: Controlled): string | null =>
    record.justification && t(`terms.justifications.${record.justification}`),
];
const efficacyColumn: RegisterColumn<Controlled> = [
  'Eficacia',
  12,
  ({ record }) => record.efficacy && t(`terms.efficacies.${record.efficacy}`),
];

export function describeSigner(signer: Signer | null): string {
  return signer ? `${signer.name}, ROPO ${signer.ropoNumber}, ${spanishDate(signer.signedOn)}` : '';
}

export function describeWeather({ sky, windSpeed, temperatureC }: Treatment): string {
  return joinParts(
    sky ? t(`treatments.skies.${sky}`) : '',
    describeAmount(windSpeed, 'm/s', spanish),
    describeAmount(temperatureC, '°C', spanish),
  );
}

export function treatmentRegister(layout: Layout): Register {
  const columns: RegisterColumn<LineEntry>[] = [
    ...layout.place,
    ['Hora', 9, ({ record }) => record.startTime],
    ['BBCH', 10, ({ record }) => record.stageCode],
    ['Superficie tratada (ha)', 15, ({ record, shareOf }) => exact(shareOf(record.areaHa))],
    ['Problema fitosanitario', 26, ({ line }) => line.pest],
    ...layout.crew<LineEntry>(({ record }) => record),
    ['Nombre comercial', 24, ({ line }) => line.productName],
    ['Sustancia activa', 23, ({ line }) => line.substances.join(' + ')],
    ['Nº registro', 15, ({ line }) => line.regNo],
    ['Dosis', 10, ({ line }) => exact(line.doseValue)],
    ['Unidad de dosis', 12, ({ line }) => doseUnitText(line.doseUnit, spanish)],
    [
      'Cantidad por ha',
      14,
      ({ line, record }) => rounded(perHectare(line.totalProduct, record.areaHa)),
    ],
    ['Cantidad total', 14, ({ line, shareOf }) => rounded(shareOf(line.totalProduct))],
    ['Unidad', 11, ({ line }) => measureSigns[line.totalMeasure]],
    efficacyColumn,
    [
      'Caldo (l)',
      null,
      ({ record, shareOf }) => rounded(record.tankVolumeL && shareOf(record.tankVolumeL)),
    ],
    ['Plazo de seguridad', null, ({ line }) => safetyText(line.safetyDays, spanish)],
    ['Justificación de la actuación', null, reasonColumn[2]],
    ['Asesor', null, ({ record }) => describeSigner(layout.book.signerOf(record))],
    ['Tiempo', null, ({ record }) => describeWeather(record)],
  ];
  return tableOf(
    '3.1 Registro de actuaciones fitosanitarias de la parcela',
    lineEntriesOf(layout),
    columns,
    remarksOn,
  );
}

/** The record's own remarks go with its last product, and so are printed once. */
function remarksOn({ record, line }: LineEntry): string {
  const outside =
    line.origin.kind === 'outside'
      ? `${t('terms.outsideCatalogue')}: ${t(`terms.outsideReasons.${line.origin.reason}`)}`
      : '';
  return joinParts(outside, line === record.lines.at(-1) ? record.notes : '');
}

export function advisedRegister(layout: Layout): Register {
  return tableOf(
    '3.1 bis Actuaciones objeto de asesoramiento: alternativas químicas',
    lineEntriesOf(layout),
    [
      ...layout.place,
      ['Superficie cultivada (ha)', 15, ({ plots, record }) => exact(areaOn(plots, record.date))],
      ['Superficie tratada (ha)', 15, ({ record }) => exact(record.areaHa)],
      ['Plaga', 30, ({ line }) => line.pest],
      reasonColumn,
      ['Nombre comercial', 26, ({ line }) => line.productName],
      ['Nº registro', 15, ({ line }) => line.regNo],
      ['Dosis utilizada', 16, ({ line }) => describeDose(line, spanish)],
      efficacyColumn,
      [
        'Validación del asesor',
        40,
        ({ record }) => describeSigner(layout.book.signerOf(record)) || 'Sin firma',
      ],
    ],
  );
}

export function nonChemicalRegister(layout: Layout): Register {
  const columns: RegisterColumn<Entry<NonChemical>>[] = [
    ...layout.place,
    ['Superficie tratada (ha)', 15, ({ record, shareOf }) => exact(shareOf(record.areaHa))],
    ['Plaga', 28, ({ record }) => record.pest],
    reasonColumn,
    ['Tipo de medida', 30, ({ record }) => t(`registers.measures.${record.measure}`)],
    ['Intensidad', 15, ({ record }) => exact(record.intensity)],
    [
      'Unidad',
      15,
      ({ record }) => record.intensity && t(`recordFields.units.${record.intensityUnit}`),
    ],
    ...layout.crew<Entry<NonChemical>>(({ record }) => record),
    efficacyColumn,
  ];
  return tableOf(
    '3.1 bis Alternativas no químicas',
    layout.entriesOf('non-chemical'),
    columns,
    notesOf,
  );
}

export function treatedSeedRegister(layout: Layout): Register {
  const columns: RegisterColumn<Entry<TreatedSeed>>[] = [
    ...layout.place,
    ['Superficie sembrada (ha)', 16, ({ record, shareOf }) => exact(shareOf(record.areaHa))],
    ['Cantidad de semilla (kg)', 16, ({ record, shareOf }) => exact(shareOf(record.seedKg))],
    ['Nombre comercial', 26, ({ record }) => record.productName],
    ['Materia activa', 24, ({ record }) => record.substance],
    ['Nº registro', 15, ({ record }) => record.regNo],
    ['Lote', 15, ({ record }) => record.lot],
    ['Origen', 28, ({ record }) => t(`registers.treatmentPlaces.${record.treatedAt}`)],
    [
      'Cantidad de producto',
      null,
      ({ record, shareOf }) => exact(record.totalProduct && shareOf(record.totalProduct)),
    ],
    ['Unidad', null, ({ record }) => record.totalProduct && measureSigns[record.totalMeasure]],
  ];
  return tableOf(
    '3.2 Registro de uso de semilla tratada',
    layout.entriesOf('treated-seed'),
    columns,
    notesOf,
  );
}

const storeHeads = {
  produce: ['3.3 Registro de tratamientos postcosecha', 'Producto vegetal tratado'],
  store: [
    '3.4 Registro de tratamientos de los locales de almacenamiento',
    'Local tratado (tipo y dirección)',
  ],
  vehicle: [
    '3.5 Registro de tratamientos de los medios de transporte',
    'Vehículo tratado (tipo, modelo y matrícula)',
  ],
  all: [
    'Tratamientos postcosecha, de locales y de vehículos',
    'Producto, local o vehículo tratado',
  ],
} as const;

export function storeRegister(layout: Layout, target: keyof typeof storeHeads = 'all'): Register {
  const [title, subject] = storeHeads[target];
  const records = recordsOfType(layout.book.records, 'store-treatment').filter(
    (record) => target === 'all' || record.target === target,
  );

  const columns: RegisterColumn<StoreTreatment>[] = [
    ['Fecha', 14, ({ date }) => spanishDate(date)],
    [subject, 45, ({ description }) => description],
    ['Problemática fitosanitaria', 32, ({ pest }) => pest],
    ['Cantidad o volumen tratado', 18, ({ amountTreated }) => exact(amountTreated)],
    ['Unidad tratada', 11, (record) => t(`registers.targetUnits.${record.target}`)],
    ['Nombre comercial', 30, ({ productName }) => productName],
    ['Nº registro', 15, ({ regNo }) => regNo],
    ['Cantidad utilizada', 14, ({ totalProduct }) => exact(totalProduct)],
    ['Unidad', 11, ({ totalMeasure }) => measureSigns[totalMeasure]],
    ...layout.crew<StoreTreatment>((record) => record),
    ['Eficacia', 12, (record) => efficacyColumn[2]({ record })],
  ];
  return tableOf(title, records, columns, ({ notes }) => notes);
}
