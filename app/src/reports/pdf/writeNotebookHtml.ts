import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import { storeTargets } from '@notebook/domain/records/storeTreatment';
import escapeHtml from 'escape-html';

import { joinParts } from '../../describe/recordWords';
import { annexes } from '../tables/annexes';
import { advisorsOf, holdingRegisters, plotRegisters, roomToSign } from '../tables/farmTables';
import {
  analysisRegister,
  fertiliserPlanRegister,
  fertiliserRegister,
  grazingRegister,
  harvestRegister,
  irrigationRegister,
  phenologyRegister,
  workRegister,
} from '../tables/fieldTables';
import { printedLayout } from '../tables/layouts';
import { type Register, spanish, tableOf } from '../tables/reportTable';
import {
  advisedRegister,
  nonChemicalRegister,
  storeRegister,
  treatedSeedRegister,
  treatmentRegister,
} from '../tables/treatmentTables';
import { layOutPages, type Strip, textStrip } from './layOutPages';
import { pageStyle } from './pageStyle';

/** How far this phone's copy can be trusted to be the whole notebook. Times are instants. */
export type CopyState = {
  madeAt: string;
  lastSyncedAt: string | null;
  unsentCount: number;
  stuckCount: number;
};

export function writeNotebookHtml(book: CampaignBook, copy: CopyState): string {
  const { farm, campaign } = book;
  const pages = layOutPages(openingOf(copy), chaptersOf(book));
  const holder = escapeHtml(joinParts(farm.holderName, farm.name));
  const taxId = farm.holderTaxId && `NIF <b>${escapeHtml(farm.holderTaxId)}</b>`;
  const header = `<span>Titular / Explotación: <b>${holder}</b></span><span>${joinParts(taxId, `AÑO <b>${campaign.year}</b>`)}</span>`;

  const sheets = pages.map(
    (content, index) => `<section>
      <header>${header}</header>
      <main>${content}</main>
      <footer><span>Generado el ${spanish.format.instant(copy.madeAt)}</span><span>Página ${index + 1} de ${pages.length}</span></footer>
    </section>`,
  );
  return `<!doctype html><html lang="es"><head><meta charset="utf-8">
    <title>Cuaderno de explotación ${campaign.year}: ${holder}</title><style>${pageStyle}</style>
    </head><body>${sheets.join('')}</body></html>`;
}

function openingOf({ lastSyncedAt, unsentCount, stuckCount }: CopyState): Strip[] {
  const synced = lastSyncedAt
    ? `Última sincronización de este teléfono: ${spanish.format.instant(lastSyncedAt)}.`
    : 'Este teléfono no se ha sincronizado nunca.';
  const warnings = [
    unsentCount > 0 &&
      `Cambios de este teléfono aún sin enviar al servidor, incluidos aquí: ${unsentCount}.`,
    stuckCount > 0 &&
      `Cambios en conflicto o rechazados, de los que se muestra la versión de este teléfono: ${stuckCount}.`,
  ];

  return [
    { html: '<h1>Cuaderno de explotación</h1>', height: 14 },
    textStrip(`${synced} La aplicación no presenta este documento ante la administración.`),
    ...warnings.flatMap((warning) => (warning ? textStrip(warning, 'warning') : [])),
  ];
}

function chaptersOf(book: CampaignBook): Register[][] {
  const layout = printedLayout(book);
  const advice = advisorsOf(book).length > 0 ? [advisedRegister(layout), validationBoxes] : [];
  const otherTreatments = [
    treatedSeedRegister(layout),
    ...storeTargets.map((target) => storeRegister(layout, target)),
  ].map((register) => ({
    ...register,
    remark: `Aplica tratamiento: ${register.rows.length > 0 ? 'SÍ' : 'NO'}`,
  }));
  const fieldWork = [
    analysisRegister,
    harvestRegister,
    fertiliserRegister,
    fertiliserPlanRegister,
    irrigationRegister,
    grazingRegister,
    workRegister,
    phenologyRegister,
  ];

  return [
    holdingRegisters(book),
    plotRegisters(book),
    [
      treatmentRegister(layout),
      nonChemicalRegister(layout),
      ...advice,
      ...otherTreatments,
      ...fieldWork.map((register) => register(layout)),
    ],
    [...book.farm.schemes.flatMap((scheme) => annexes[scheme](layout)), papersToKeep],
  ];
}

const validationBoxes = tableOf(
  '',
  [roomToSign],
  [
    ['Validación intermedia: firma del asesor, nº de inscripción ROPO y fecha', 1, String],
    ['Validación final: firma del asesor, nº de inscripción ROPO y fecha', 1, String],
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
  [['Documento', 1, String]],
);
