import { type Calendar, campaignsIn } from '@notebook/domain/farms/calendar';
import type { Farm } from '@notebook/domain/farms/farm';
import { landOn } from '@notebook/domain/farms/plot';
import { knownPartOf } from '@notebook/domain/farms/sigpac';
import type { Interval, Received, Source, Trace } from '@notebook/domain/notebook/trace';

import { safetyText } from '../../describe/limitWords';
import { joinParts } from '../../describe/recordWords';
import {
  describeDays,
  describeLot,
  describeReceived,
  describeSource,
  nameLot,
  verdictOnLot,
} from '../../describe/traceWords';
import { describeDose } from '../../describe/treatmentWords';
import { daysColumn } from '../tables/layouts';
import { dated, exact, type ReportTable, spanish, tableOf } from '../tables/reportTable';
import { pestInSpanish } from '../tables/spanishNames';
import { layOutPages, textStrip } from './layOutPages';
import { headingStrip, writePagesHtml, yearsOf } from './writePagesHtml';

const { t } = spanish;
const title = 'Trazabilidad de la cosecha';

export function writeTraceHtml(
  trace: Trace,
  { farm, calendar }: { farm: Farm; calendar: Calendar },
  madeAt: string,
): string {
  const { lot, sources } = trace;
  const verdict = verdictOnLot(trace, spanish);
  const opening = [
    headingStrip(title),
    textStrip(joinParts(nameLot(lot, spanish), describeLot(lot, spanish))),
    textStrip(verdict.text, verdict.state === 'kept' ? '' : 'warning'),
    textStrip(t('trace.scope')),
  ];
  const tables = [ticketTable(trace), ...sources.map(sourceTable)];
  const years = yearsOf(campaignsIn(calendar, lot));
  return writePagesHtml({ title, farm, years, madeAt }, layOutPages(opening, [tables]));
}

function ticketTable({ lot, sources }: Trace): ReportTable {
  const names = new Map(sources.map(({ plot }) => [plot.id, plot.name]));
  return tableOf('Entregas', lot.tickets, [
    { head: 'Fecha', width: 16, cell: ({ date }) => dated(date) },
    {
      head: 'Parcelas',
      width: 50,
      cell: ({ plotIds }) => plotIds.flatMap((id) => names.get(id) ?? []).join(', '),
    },
    { head: 'Cantidad (kg)', width: 16, cell: ({ kg }) => exact(kg) },
    { head: 'Nº de albarán o factura', width: 24, cell: ({ deliveryNote }) => deliveryNote },
    { head: 'Cliente', width: 40, cell: ({ buyer, buyerTaxId }) => joinParts(buyer, buyerTaxId) },
  ]);
}

type Row = Received & Partial<Interval>;

function sourceTable(source: Source): ReportTable {
  const { plot, period, received } = source;
  const { sigpacRef } = landOn(plot, period.end);
  const rows = received.flatMap((one): Row[] =>
    one.intervals.length > 0 ? one.intervals.map((interval) => ({ ...one, ...interval })) : [one],
  );

  const table = tableOf<Row>(`Parcela ${plot.name}`, rows, [
    { head: 'Fecha', width: 22, cell: (row) => daysColumn.cell({ ...row, plots: [row.plot] }) },
    { head: 'Registro', width: 22, cell: ({ record }) => t(`terms.recordTypes.${record.type}`) },
    { head: 'Detalle', width: 70, cell: detailOf },
    { head: 'Nº registro', width: 15, cell: ({ line }) => line?.regNo ?? '' },
    {
      head: 'Plazo de seguridad',
      width: 17,
      cell: ({ line }) => (line ? safetyText(line.safetyDays, spanish) : ''),
    },
    { head: 'Cosecha desde', width: 16, cell: ({ safeFrom }) => dated(safeFrom) },
    { head: 'Cosechado el', width: 16, cell: ({ harvestedOn }) => dated(harvestedOn) },
    {
      head: 'Resultado',
      width: 22,
      cell: ({ state }) => (state ? t(`trace.states.${state}`) : ''),
    },
  ]);
  const remark = joinParts(
    sigpacRef && `SIGPAC ${knownPartOf(sigpacRef)}`,
    describeSource(source, spanish),
    describeDays(period, spanish),
    rows.length === 0 ? t('trace.nothingReceived') : '',
  );
  return { ...table, remark };
}

function detailOf(row: Row): string {
  const { line } = row;
  if (line === undefined) return describeReceived(row, spanish);
  return joinParts(
    line.productName,
    line.substances.join(' + '),
    describeDose(line, spanish),
    pestInSpanish(line),
  );
}
