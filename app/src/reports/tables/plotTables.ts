import { findCrop, plantingName } from '@notebook/domain/crops/crops';
import type { Cover, IrrigationSystem } from '@notebook/domain/farms/plot';
import { type PlotFacts, type PlotState, statesInUse } from '@notebook/domain/farms/plotStates';
import { lacksEnclosure, splitSigpacReference } from '@notebook/domain/farms/sigpac';
import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import { addDays, spanishDate } from '@notebook/domain/values/day';

import { yesOrNo } from '../../describe/recordWords';
import { pestManagementOf } from './farmTables';
import { numbered } from './layouts';
import {
  exact,
  type ReportColumn,
  type ReportTable,
  spanish,
  tableOf,
  textOf,
} from './reportTable';

const { t } = spanish;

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
      .map((state, index, states) => ({
        ...state.facts,
        number: plot.number,
        name: nameWithDays(plot.name, index > 0 ? state : undefined, states[index + 1]),
      })),
  );
  return tableOf<(typeof rows)[number]>(title, rows, [
    { head: 'Nº de orden', width: 10, cell: ({ number }) => exact(number) },
    { head: 'Parcela', width: 30, cell: ({ name }) => name },
    ...columns,
  ]);
}

/** With no end, last year's stubble would read as a crop of the whole campaign. */
function nameWithDays(name: string, begun?: PlotState, next?: PlotState): string {
  const first = begun && `desde ${spanishDate(begun.from)}`;
  const last = next && `hasta ${spanishDate(addDays(next.from, -1))}`;
  return [name, first, last].filter(Boolean).join('\n');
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
