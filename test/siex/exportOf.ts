import { campaignBookOf } from '@notebook/domain/notebook/campaignBook';
import { buildSiex } from '@notebook/domain/siex/buildSiex';

import { aCampaign, aFarm, aMachine, aNotebook, aPerson, aPlot } from '../support/builders';

const sigpacRef = '37:70:0:0:503:51:1';
export const north = aPlot({ sigpacRef, serial: 3 });
const south = aPlot({
  id: 'south',
  sigpacRef,
  serial: 4,
  planting: { areaHa: '7.5', variety: 'Filon' },
});

/** The file's blocks by their names, and what the records that are left out lack. */
export function exportOf(records, fields = {}) {
  const notebook = aNotebook({
    farm: aFarm({ reaCode: 'ES370000000001', province: 37 }),
    plots: [north, south, aPlot({ id: 'paddy', sigpacRef, planting: { crop: 'rice' } })],
    people: [aPerson({ ropoNumber: '070000001SU' })],
    machines: [aMachine({ registerNumber: '370000000001' })],
    records,
    ...fields,
  });
  const { json, leftOut, omissions } = buildSiex(campaignBookOf(notebook, aCampaign()), []);
  const file = JSON.parse(json)?.CUADERNO[0];
  return {
    file,
    omissions,
    ...file?.ActividadesExplotacion,
    lacks: leftOut.flatMap((one) => one.lacks),
  };
}

export const onPlot = (planting) => ({ plots: [aPlot({ sigpacRef, serial: 3, planting })] });
