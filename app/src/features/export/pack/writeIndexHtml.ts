import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import { coveredPartOf } from '@notebook/domain/notebook/partialBook';
import type { FiledPaper } from '@notebook/domain/papers/papersOf';
import { spanishDate } from '@notebook/domain/values/day';

import { describeBreach } from '../../../describe/describeBreach';
import { namePaper, nameSubject } from '../../../describe/paperWords';
import { namePlots } from '../../../describe/plotWords';
import { joinParts } from '../../../describe/recordWords';
import { describeTicketNumber } from '../../../describe/ticketWords';
import { layOutPages, textStrip } from '../../../reports/pdf/layOutPages';
import { headingStrip, writePagesHtml, yearsOf } from '../../../reports/pdf/writePagesHtml';
import { dated, type ReportTable, spanish, tableOf } from '../../../reports/tables/reportTable';
import { findingsOf, type RowFinding } from './findings';
import { lacksOf } from './lacks';
import type { Pack } from './pack';

const { t } = spanish;
const title = 'Índice del dosier de auditoría';

export type PackedDocument = { path: string; holds: string };
export type PackedPage = { path: string; paper: FiledPaper; name: string; isPacked: boolean };

/** What the ZIP file came to hold, and the papers that its maker may not open. */
export type Packed = { documents: PackedDocument[]; pages: PackedPage[]; withheld: FiledPaper[] };

export function writeIndexHtml(
  pack: Pack,
  { documents, pages, withheld }: Packed,
  madeAt: string,
): string {
  const { farm, partial } = pack.books[0];
  const { start, end } = pack.period;
  const opening = [
    headingStrip(title),
    textStrip(`Del ${spanishDate(start)} al ${spanishDate(end)}.`),
    ...(partial ? [textStrip(partialRemark(partial.name), 'warning')] : []),
  ];
  const tables = [
    tableOf('Cuaderno y almacén', documents, [
      { head: 'Archivo', width: 50, cell: ({ path }) => path },
      { head: 'Contenido', width: 50, cell: ({ holds }) => holds },
    ]),
    orElse(
      lackTable(pack),
      'No falta ninguna factura, carné, certificado ni boletín de lo anotado.',
    ),
    ...withheldTables(withheld),
    ...absentTables(pages.filter(({ isPacked }) => !isPacked)),
    orElse(
      pageTable(
        'Documentos incluidos',
        pages.filter(({ isPacked }) => isPacked),
      ),
      'Ninguno.',
    ),
    orElse(findingTable(pack), `${t('checks.clean')}. ${t('checks.scope')}`),
  ];
  const years = yearsOf(pack.books.map(({ campaign }) => campaign));
  const frame = { title, farm, years, madeAt, partialName: partial?.name };
  return writePagesHtml(frame, layOutPages(opening, [tables]));
}

function partialRemark(name: string): string {
  return `Este dosier es parcial: solo recoge ${name}, con los productos, las personas y los equipos de sus registros. Deja fuera los documentos de la explotación que pueden tratar de otras parcelas.`;
}

function orElse(table: ReportTable, remark: string): ReportTable {
  return table.rows.length > 0 ? table : { ...table, remark };
}

function lackTable(pack: Pack): ReportTable {
  return tableOf('Documentos que faltan', lacksOf(pack), [
    { head: 'Falta', width: 30, cell: ({ kind }) => t(`papers.kinds.${kind}`) },
    { head: 'De', width: 70, cell: ({ subject }) => nameSubject(subject, spanish) },
    {
      head: 'Fecha',
      width: 14,
      cell: ({ subject: { body } }) => ('date' in body ? dated(body.date) : ''),
    },
  ]);
}

function withheldTables(papers: FiledPaper[]): ReportTable[] {
  if (papers.length === 0) return [];
  const table = tableOf('Documentos reservados', papers, [
    { head: 'Documento', width: 30, cell: ({ kind }) => t(`papers.kinds.${kind}`) },
    { head: 'Nombre', width: 70, cell: (paper) => namePaper(paper, spanish) },
    { head: 'Fecha', width: 14, cell: ({ day }) => dated(day) },
  ]);
  const remark =
    'Constan en el cuaderno, pero no se incluyen: este dosier lo ha hecho un trabajador, que no puede abrirlos. Pídanse al titular.';
  return [{ ...table, remark }];
}

function absentTables(pages: PackedPage[]): ReportTable[] {
  if (pages.length === 0) return [];
  const remark =
    'Constan en el cuaderno, pero no estaban en este teléfono ni se pudieron descargar.';
  return [{ ...pageTable('Archivos que no se han podido incluir', pages), remark }];
}

function pageTable(heading: string, pages: PackedPage[]): ReportTable {
  return tableOf(heading, pages, [
    { head: 'Documento', width: 30, cell: ({ paper }) => t(`papers.kinds.${paper.kind}`) },
    { head: 'Nombre', width: 50, cell: ({ name }) => name },
    { head: 'Fecha', width: 14, cell: ({ paper }) => dated(paper.day) },
    { head: 'Archivo', width: 80, cell: ({ path }) => path },
  ]);
}

function findingTable(pack: Pack): ReportTable {
  const names = new Map(pack.books.map((book) => [book, namerOf(book)]));
  const table = tableOf('Revisión del cuaderno', findingsOf(pack), [
    {
      head: 'Tipo',
      width: 18,
      cell: ({ finding }) => (finding.kind === 'gap' ? 'Falta un dato' : 'Incumplimiento'),
    },
    {
      head: 'Dónde',
      width: 50,
      cell: ({ finding, book }) => names.get(book)?.(finding.rowId) ?? '',
    },
    { head: 'Qué', width: 100, cell: describeFound },
  ]);
  return { ...table, remark: t('checks.scope') };
}

/** A record goes by its type, day and plots, since its summary has other plots' amounts in it. */
function namerOf(book: CampaignBook): (rowId: string) => string {
  const { farm, plots, people, machines, records } = book;
  const rows = new Map([farm, ...plots, ...people, ...machines].map(({ id, name }) => [id, name]));
  const recordsById = new Map(records.map((record) => [record.id, record]));

  return (rowId) => {
    const record = recordsById.get(rowId);
    if (record === undefined) return rows.get(rowId) ?? '';
    const place = namePlots(coveredPartOf(book, record).plots, spanish);
    const ticket = record.type === 'harvest' ? describeTicketNumber(record, spanish) : '';
    const type = t(`terms.recordTypes.${record.type}`);
    const product = record.type === 'fertiliser' ? record.product : '';
    return joinParts(type, ticket, product, spanishDate(record.date), place);
  };
}

/** A breach's full text may give other plots' figures, so a partial pack has only its title. */
function describeFound({ finding, book }: RowFinding): string {
  if (finding.kind === 'gap')
    return t('checks.missing', { list: t(`checks.details.${finding.detail}`) });
  const breach = describeBreach(finding, book.plots, spanish);
  return book.partial ? breach.title : `${breach.title}. ${breach.text}`;
}
