import { asKnownIn } from '../ledger/closing';
import { spentCount } from '../ledger/labels';
import { hectaresUnder } from '../ledger/plots';
import { inOrder, recordsIn, recordsOn } from '../ledger/records';
import { totalOnAHectare } from '../ledger/totals';

export const output = 'check';

const mostManureNitrogen = 170;

/** The notebook check finds the ledger's breaches of a label's count, an area or the manure limit. */
export function check({ phone, ledger, campaigns, viewOf }) {
  for (const campaign of campaigns) {
    const known = asKnownIn(ledger, campaign);
    const found = (code) =>
      viewOf(campaign)
        .findings()
        .filter(({ finding }) => finding?.code === code);
    const treatments = recordsIn(known, campaign).filter(({ type }) => type === 'treatment');
    const idsOf = (isAtFault) =>
      treatments.filter(isAtFault).map(({ mark }) => phone.recordIds.get(mark));

    expect({
      overCount: found('too-many-applications').map(({ rowId }) => rowId),
      overArea: found('area-too-large').map(({ rowId }) => rowId),
      manure: Object.fromEntries(
        found('too-much-manure').map(({ rowId, finding }) => [rowId, Number(finding.kgPerHa)]),
      ),
    }).toEqual({
      overCount: idsOf((treatment) => isOneTooMany(known, treatment)),
      overArea: idsOf((treatment) => treatment.areaHa > hectaresUnder(known, treatment)),
      manure: Object.fromEntries(
        overManured(known, campaign).map(({ name, kilos }) => [
          phone.plotIds.get(name),
          expect.closeTo(kilos, 1),
        ]),
      ),
    });
  }
}

/** Of three applications where two are allowed, only the third is at fault. */
function isOneTooMany(ledger, treatment) {
  const records = ledger.records.filter((other) => inOrder(other, treatment) < 0);
  return spentCount({ ...ledger, records }, treatment) !== null;
}

function overManured(ledger, campaign) {
  const own = { records: recordsIn(ledger, campaign) };
  return ledger.plots
    .map((plot) => ({
      name: plot.name,
      kilos: totalOnAHectare(ledger, recordsOn(own, plot, 'fertiliser')),
    }))
    .filter(({ kilos }) => Number(kilos.toFixed(2)) > mostManureNitrogen);
}
