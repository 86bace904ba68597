import { factOn, plotsIn, plotsNamed } from '../ledger/plots';

export const output = 'check';

/** A campaign has the plots, people and machines that its records name, and a treatment its crop. */
export function check({ ledger, campaigns, viewOf }) {
  const namesOf = (plots) => plots.map(({ name }) => name).sort();

  for (const campaign of campaigns) {
    const view = viewOf(campaign);
    const { plots, people, machines, records } = view.book();
    const listed = view.plotList().map(({ plot }) => plot);
    expect({ notebook: namesOf(plots), list: namesOf(listed) }).toEqual({
      notebook: namesOf(plotsIn(ledger, campaign)),
      list: namesOf(campaign.isClosed ? plotsIn(ledger, campaign) : ledger.plots),
    });

    function isNamed({ notes, crop, applicatorId, machineId }) {
      const { day, plotNames } = ledger.records.find(({ mark }) => String(mark) === notes);
      return (
        plotsNamed(ledger, plotNames).some((plot) => factOn(plot, 'crop', day) === crop) &&
        people.some(({ id }) => id === applicatorId) &&
        machines.some(({ id }) => id === machineId)
      );
    }
    expect(records.filter((record) => record.type === 'treatment' && !isNamed(record))).toEqual([]);
  }
}
