import { aTreatment } from '../support/builders';
import { rowsOfCsv } from '../support/csv';
import { openFarm } from '../support/phone/app';
import { tap } from '../support/phone/gestures';
import { sharedFileOf, threePlots } from '../support/phone/journeys';

test('the CSV lists every treatment with its registration number, dose and plots', async () => {
  const phone = await openFarm({
    plots: threePlots(),
    records: [
      aTreatment({ date: '2027-04-01', plotIds: ['north', 'south'] }),
      aTreatment({
        date: '2027-05-01',
        plotIds: ['east'],
        line: { regNo: '25509', doseValue: '2' },
      }),
    ],
  });

  await tap('Export');
  await tap('CSV');
  await tap('Export and share');

  expect(rowsOfCsv((await sharedFileOf(phone)).content)).toMatchObject([
    { Parcela: 'North', 'Nº registro': 'ES-00000', Dosis: '1,5' },
    { Parcela: 'South', 'Nº registro': 'ES-00000', Dosis: '1,5' },
    { Parcela: 'East', 'Nº registro': '25509', Dosis: '2' },
  ]);
});
