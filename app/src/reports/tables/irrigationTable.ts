import { plantingOn, type Plot } from '@notebook/domain/farms/plot';
import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import { cyclesIn } from '@notebook/domain/notebook/cycles';
import { plotPartsOf } from '@notebook/domain/notebook/plotParts';
import { stretchKeyOf } from '@notebook/domain/notebook/stretches';
import { runningTotals } from '@notebook/domain/notebook/totals';
import { countsFertigationWater, waterVolumeOf } from '@notebook/domain/notebook/water';
import type { Fertiliser } from '@notebook/domain/records/fertiliser';
import type { Irrigation } from '@notebook/domain/records/irrigation';
import { perHectare } from '@notebook/domain/records/perHectare';
import { isRange } from '@notebook/domain/records/rangeParts';
import { type Decimal, sum } from '@notebook/domain/values/decimal';
import { groupBy } from '@notebook/domain/values/groupBy';

import {
  areaColumn,
  type Entry,
  lastDayColumn,
  type Layout,
  notesOf,
  rangeRemark,
} from './layouts';
import {
  type Cell,
  exact,
  type ReportColumn,
  type ReportTable,
  rounded,
  spanish,
  tableOf,
  textOf,
  withRemark,
} from './reportTable';

const { t } = spanish;

type Watered = Entry<Irrigation | Fertiliser>;

/** By watering, the water that the plot's crop cycle had been given by the end of it. */
function waterSoFar({ ledger, campaign }: CampaignBook, plot: Plot): Map<string, Decimal> {
  const totals = cyclesIn(plot, campaign).flatMap((cycle) => [
    ...runningTotals(ledger, ledger.wateringsOfCycle(plot, cycle), 'water'),
  ]);
  return new Map(totals);
}

/** The plots' figure where they agree, and otherwise each figure with its plots, as text. */
function oneOrEach(plots: Plot[], figureOf: (plot: Plot) => Cell, { citePlots }: Layout): Cell {
  const alike = [...groupBy(plots, (plot) => textOf(figureOf(plot)))];
  if (alike.length > 1)
    return alike.map(([figure, same]) => `${figure} (parc.\u00a0${citePlots(same)})`).join(' / ');
  return plots[0] ? figureOf(plots[0]) : '';
}

/** A fertiliser is in the register only on the plots where the water counts by it. */
function whereCounted(entry: Watered, { ledger }: CampaignBook): Watered[] {
  const { record } = entry;
  if (record.type === 'irrigation') return [entry];

  const parts = plotPartsOf(record, entry.plots).filter(
    ({ plot }) => ledger.wateringOf(plot, record)?.record.id === record.id,
  );
  const shareOf = (amount: Decimal) =>
    sum(parts.map((part) => part.shareOf(entry.shareOf(amount))));
  return parts.length > 0 ? [{ record, plots: parts.map(({ plot }) => plot), shareOf }] : [];
}

export function irrigationTable(layout: Layout): ReportTable {
  const { book } = layout;
  const counted = layout
    .entriesOf('irrigation', 'fertiliser')
    .flatMap((entry) => whereCounted(entry, book));
  const watered = new Set(counted.flatMap(({ plots }) => plots));
  const soFar = new Map([...watered].map((plot) => [plot.id, waterSoFar(book, plot)]));
  const entries = counted.map((entry) => {
    const { record, plots } = entry;
    const totalOn = (plot: Plot) => rounded(soFar.get(plot.id)?.get(stretchKeyOf(record)));
    return {
      ...entry,
      irrigation: record.type === 'irrigation' ? record : null,
      m3: waterVolumeOf(record),
      total: oneOrEach(plots, totalOn, layout),
    };
  });

  function systemOf({ record, irrigation, plots }: (typeof entries)[number]): string {
    const systems = plots.flatMap(
      (plot) => irrigation?.system ?? plantingOn(plot, record.date).irrigationSystem ?? [],
    );
    return [...new Set(systems)].map((system) => t(`terms.irrigationSystems.${system}`)).join(', ');
  }

  const columns: ReportColumn<(typeof entries)[number]>[] = [
    ...layout.place,
    lastDayColumn,
    areaColumn('Superficie regada (ha)', 15),
    { head: 'Sistema de riego', width: 24, cell: systemOf },
    {
      head: 'Origen del agua',
      width: 18,
      cell: ({ irrigation }) => irrigation && t(`recordFields.sources.${irrigation.source}`),
    },
    { head: 'Volumen (m³)', width: 15, cell: ({ m3, shareOf }) => exact(shareOf(m3)) },
    {
      head: 'Volumen (m³/ha)',
      width: 15,
      cell: ({ m3, record }) => rounded(perHectare(m3, record.areaHa)),
    },
    { head: 'Acumulado (m³/ha)', width: 30, cell: ({ total }) => total },
    {
      head: 'N nítrico (mg/l)',
      width: 13,
      cell: ({ irrigation }) => exact(irrigation?.nitricNitrogen),
    },
    {
      head: 'P₂O₅ soluble (mg/l)',
      width: 13,
      cell: ({ irrigation }) => exact(irrigation?.solublePhosphorus),
    },
    { head: 'Duración (min)', cell: ({ irrigation }) => exact(irrigation?.durationMin) },
  ];
  const remarks = [
    'El acumulado es el del ciclo del cultivo, sobre toda la parcela.',
    countsFertigationWater(book.campaign)
      ? 'Incluye, una sola vez, el agua de fertirrigación.'
      : 'No incluye el agua de fertirrigación, que está en el apartado 6 bis.',
    ...(entries.some(({ record }) => isRange(record)) ? [rangeRemark] : []),
  ];
  return withRemark(tableOf('8 Riego', entries, columns, notesOf), remarks.join(' '));
}
