import { cropName } from '@notebook/domain/crops/crops';

import { datedFacts, plotsIn } from '../ledger/plots';
import { pdfRows, squeezed } from '../tableRows';

export const output = 'tables';

/** The PDF's table of plots has each crop, area and reference that a plot had while it was in use. */
export function check({ ledger, campaigns, viewOf }) {
  for (const campaign of campaigns) {
    const printed = pdfRows(viewOf(campaign).pdf())
      .filter((row) => 'Rec.' in row)
      .map((row) => {
        const [name] = row.Parcela.split(/desde|hasta/);
        const areaHa = row['Superficiecultivada(ha)'].replace(',', '.');
        return [name, row.Especie, areaHa, row['Rec.']].join();
      });
    const held = plotsIn(ledger, campaign).flatMap((plot) => linesOf(plot, campaign));
    expect([...new Set(printed)]).toEqual([...new Set(held)]);
  }
}

function linesOf(plot, { start, end }) {
  const facts = datedFacts.map((fact) => plot[fact]);
  const days = [start];
  for (let day = start + 1; day <= end; day++)
    if (facts.some((values) => values[day] !== values[day - 1])) days.push(day);

  // One that was never in use is listed because a record names it.
  const inUse = days.filter((day) => !plot.archived[day]);
  return (inUse.length > 0 ? inUse : days).map((day) => {
    const crop = squeezed(cropName(plot.crop[day], 'es'));
    return [plot.name, crop, plot.areaHa[day], plot.enclosure[day]].join();
  });
}
