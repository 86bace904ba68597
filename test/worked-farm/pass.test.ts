import { campaignBookOf } from '@notebook/domain/notebook/campaignBook';
import { commonFertilisers } from '@notebook/domain/records/commonFertilisers';
import { buildSiex } from '@notebook/domain/siex/buildSiex';

import { startFeed } from '../../app/src/assistant/feedDraft';
import { writeCsv } from '../../app/src/reports/writeCsv';
import { faultsIn } from '../siex/descriptorRules';
import { catalogueOf, openTreatment } from '../support/assistant';
import { aPlot, aUse, saved } from '../support/builders';
import { aProduct } from '../support/catalogue';
import { rowsOfCsv } from '../support/csv';
import { localDataWith } from '../support/localData';
import { printedTablesOf } from '../support/pdf';
import { columnsOf } from './columns';
import { sprayed } from './inputs';
import { workedCampaigns, workedFarm } from './workedFarm';

// 200 l/ha over 6 + 2 ha of wheat and 4 of barley are 1,200, 400 and 800 l. At 1.5 l/ha they hold 9, 3 and
// 6 l of herbicide. Urea at 2 % of the spray is 4 kg/ha, whose 46 % is 1.84 kg of nitrogen.

function bookWithPass() {
  const barley = aPlot({
    id: 'cerro',
    serial: 5,
    name: 'El Cerro',
    sigpacRef: '14:7:0:0:12:103:1',
    landUse: 'TA',
    planting: { crop: 'barley', areaHa: '4' },
  });
  const { farm, people, machines } = workedFarm;
  const plots = [...workedFarm.plots, barley];
  const poppy = { pest: 'Amapola', pestCode: { list: 'weeds', code: 1 } };
  const uses = [aUse(poppy), aUse({ ...poppy, crop: 'barley', safetyDays: 35 })];
  const phone = {
    ...localDataWith({ farms: [farm], plots, people, machines }),
    catalogue: catalogueOf([aProduct({ uses })]),
  };

  const form = openTreatment(phone, { plotIds: ['llano', 'loma', 'cerro'] });
  const urea = { ...commonFertilisers.find(({ id }) => id === 'urea'), name: 'Urea' };
  form.choose({ regNo: 'ES-00000', name: 'Hojancha', pests: [] });
  form.typeInLine({ doseValue: '1.5' });
  form.type({
    ...sprayed,
    justification: 'monitoring',
    typedSpray: { per: 'hectare', litres: '200' },
    feeds: [{ ...startFeed(urea, []), dose: '2', isShare: true }],
  });

  const records = form
    .parts()
    .map((body, place) => saved({ ...body, jobId: 'pass', serial: 301 + place }));
  return campaignBookOf({ ...workedFarm, plots, records }, workedCampaigns[1]);
}

const book = bookWithPass();
const csv = (type) => columnsOf(rowsOfCsv(writeCsv(book, type)));
const printed = (start) =>
  columnsOf(Object.entries(printedTablesOf(book)).find(([title]) => title.startsWith(start))[1]);

test('the CSV gives each plot its share of the pass, and its own crop’s interval', () => {
  expect(csv('treatment')).toMatchObject({
    Parcela: ['El Llano', 'La Loma', 'El Cerro'],
    'Cantidad total': ['9', '3', '6'],
    'Caldo (l)': ['1200', '400', '800'],
    'Plazo de seguridad': ['21', '21', '35'].map((days) => expect.stringContaining(days)),
  });
  expect(csv('fertiliser')).toMatchObject({
    Dosis: ['4', '4', '4'],
    'N (kg/ha)': ['1,84', '1,84', '1,84'],
  });
});

test('the PDF has a treatment for each crop, and the feed in the fertiliser register', () => {
  expect(printed('6 Registro')).toMatchObject({
    'Id. parcelas': ['1, 2, 5'],
    Dosis: ['4'],
    'N (kg/ha)': ['1,84'],
    Método: ['Foliar'],
  });
  expect(printed('3.1 Registro')).toMatchObject({
    'Id. parcelas': ['1, 2', '5'],
    'Superficie tratada (ha)': ['8', '4'],
    'Cantidad total': ['12', '6'],
  });
});

test('SIEX has a treatment for each crop, and the feed as foliar', () => {
  const { json, leftOut } = buildSiex(book, []);
  const file = JSON.parse(json);
  const { TratamFito, Fertilizacion } = file.CUADERNO[0].ActividadesExplotacion;
  const areasOf = ({ DGCs }) => DGCs.map(({ Superficie }) => Superficie);

  expect([...leftOut, ...faultsIn(file)]).toEqual([]);
  expect(TratamFito.map(areasOf)).toEqual([[6, 2], [4]]);
  expect(Fertilizacion.map(areasOf)).toEqual([[6, 2], [4]]);
  expect(TratamFito).toMatchObject(Array(2).fill({ ProductosFito: [{ Dosis: 1.5 }] }));
  expect(Fertilizacion).toMatchObject(
    Array(2).fill({
      AplicacionMaterialFertilizante: { MetodoFertilizacion: 7, Dosis: 4, Unidad: 17 },
    }),
  );
});
