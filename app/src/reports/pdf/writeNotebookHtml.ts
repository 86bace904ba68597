import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import type { Geometry } from '@notebook/domain/outlines/geometry';
import { storeTargets } from '@notebook/domain/records/storeTreatment';

import { advisorsOf } from '../tables/advisors';
import { annexes } from '../tables/annexes';
import { holdingTables, roomToSign } from '../tables/farmTables';
import { fertiliserPlanTable } from '../tables/fertiliserPlanTable';
import { printedFertiliserTables } from '../tables/fertiliserTables';
import {
  analysisTable,
  grazingTable,
  harvestTable,
  phenologyTable,
  workTable,
} from '../tables/fieldTables';
import { irrigationTable } from '../tables/irrigationTable';
import { printedLayout } from '../tables/layouts';
import { nonChemicalTable } from '../tables/nonChemicalTable';
import { printedPlanTables } from '../tables/planTables';
import { plotTables } from '../tables/plotTables';
import { type ReportTable, spanish, tableOf, withRemark } from '../tables/reportTable';
import { storeTreatmentTable } from '../tables/storeTreatmentTable';
import { treatedSeedTable } from '../tables/treatedSeedTable';
import { advisedTable, reasonTables, treatmentTable } from '../tables/treatmentTables';
import { layOutPages, type Strip, textStrip } from './layOutPages';
import { sketchPages } from './sketchPages';
import { headingStrip, writePagesHtml } from './writePagesHtml';

/** How far this phone's copy can be trusted to be the whole notebook. Times are instants. */
export type CopyState = {
  madeAt: string;
  lastSyncedAt: string | null;
  unsentCount: number;
  stuckCount: number;
};

const title = 'Cuaderno de explotación';

/** `outlines` are by plot id. A caller may make the `chapters` beforehand, and rest in between. */
export function writeNotebookHtml(
  book: CampaignBook,
  copy: CopyState,
  outlines = new Map<string, Geometry>(),
  chapters = chaptersOf(book),
): string {
  const { farm, campaign, partial } = book;
  const pages = [...layOutPages(openingOf(copy, book), chapters), ...sketchPages(book, outlines)];
  const frame = { title, farm, years: String(campaign.year), madeAt: copy.madeAt };
  return writePagesHtml({ ...frame, partialName: partial?.name }, pages);
}

function openingOf(
  { lastSyncedAt, unsentCount, stuckCount }: CopyState,
  { campaign, partial }: CampaignBook,
): Strip[] {
  const synced = lastSyncedAt
    ? `Última sincronización de este teléfono: ${spanish.format.instant(lastSyncedAt)}.`
    : 'Este teléfono no se ha sincronizado nunca.';
  const leavesOutStuck = campaign.status === 'closed' && stuckCount > 0;
  const included = leavesOutStuck ? '' : ', incluidos aquí';
  const shownVersion = leavesOutStuck ? 'del servidor' : 'de este teléfono';
  const warnings = [
    partial &&
      `Este cuaderno es parcial: solo recoge ${partial.name}. De un trabajo que abarcó otras parcelas se da la parte de estas, según su superficie.`,
    unsentCount > 0 &&
      `Cambios de este teléfono aún sin enviar al servidor${included}: ${unsentCount}.`,
    stuckCount > 0 &&
      `Cambios en conflicto o rechazados, de los que se muestra la versión ${shownVersion}: ${stuckCount}.`,
  ];

  return [
    headingStrip(title),
    textStrip(`${synced} La aplicación no presenta este documento ante la administración.`),
    ...warnings.flatMap((warning) => (warning ? textStrip(warning, 'warning') : [])),
  ];
}

function chaptersOf(book: CampaignBook): ReportTable[][] {
  return chapterStepsOf(book).map((steps) => steps.flatMap((step) => step()));
}

/** For each chapter, the steps that make its tables, in order. */
export function chapterStepsOf(book: CampaignBook): (() => ReportTable | ReportTable[])[][] {
  const layout = printedLayout(book);
  const isAdvised = advisorsOf(book).length > 0;
  const otherTreatments = () =>
    [
      treatedSeedTable(layout),
      ...storeTargets.map((target) => storeTreatmentTable(layout, target)),
    ].map((table) => ({
      ...table,
      remark: `Aplica tratamiento: ${table.rows.length > 0 ? 'SÍ' : 'NO'}`,
    }));
  const fieldWork = [
    analysisTable,
    harvestTable,
    printedFertiliserTables,
    fertiliserPlanTable,
    printedPlanTables,
    irrigationTable,
    grazingTable,
    workTable,
    phenologyTable,
  ];

  return [
    [() => holdingTables(book)],
    [() => plotTables(book)],
    [
      () =>
        withRemark(
          treatmentTable(layout),
          'Parcelas, aplicadores y equipos se citan por su nº de orden en los apartados 2.1, 1.2 y 1.3.',
        ),
      () => (isAdvised ? [] : reasonTables(layout)),
      () => nonChemicalTable(layout),
      () => (isAdvised ? [advisedTable(layout), validationBoxes] : []),
      otherTreatments,
      ...fieldWork.map((table) => () => table(layout)),
    ],
    [...book.farm.schemes.map((scheme) => () => annexes[scheme](layout)), () => papersToKeep],
  ];
}

const validationBoxes = tableOf(
  '3.1 bis Firma del asesor en papel',
  [roomToSign],
  [
    {
      head: 'Validación intermedia: firma del asesor, nº de inscripción ROPO y fecha',
      width: 1,
      cell: String,
    },
    {
      head: 'Validación final: firma del asesor, nº de inscripción ROPO y fecha',
      width: 1,
      cell: String,
    },
  ],
);

const papersToKeep = tableOf(
  'Documentos que se conservan con este cuaderno, al menos tres años',
  [
    'Facturas de los productos fitosanitarios',
    'Contratos con quienes hayan hecho tratamientos',
    'Certificados de inspección de los equipos de aplicación',
    'Justificantes de entrega de los envases vacíos',
    'Boletines de análisis',
    'Documentos del asesoramiento recibido',
    'Albaranes o facturas de venta de la cosecha',
  ],
  [{ head: 'Documento', width: 1, cell: String }],
);
