import { unzipSync } from 'fflate';

import { aHarvest, aTreatment } from '../../../../test/support/builders';
import { see, tap } from '../../../../test/support/phone/gestures';
import { launchOnFarm, linkedPhones, sharedFileOf } from '../../../../test/support/phone/journeys';
import { aPurchase } from '../../../../test/support/stock';

const rows = () => ({
  purchases: [aPurchase()],
  records: [aTreatment(), aHarvest({ date: '2027-06-10', lot: 'A1' })],
});

test('a ticket opens its lot’s trace, which names the broken interval and is shared as a PDF', async () => {
  const { farmer } = await linkedPhones(rows());
  await launchOnFarm(farmer);

  for (const name of [/12,000/, /^Trace this harvest/]) await tap(name);
  await see(/^Interval broken.*safe from 22 Jun 2027/);
  await tap('Share as PDF');

  expect((await sharedFileOf(farmer)).name).toBe('trazabilidad-a1.pdf');
});

test('with no signal, a lot is found and packed, and the missing invoice is told beforehand', async () => {
  const { farmer } = await linkedPhones(rows());
  farmer.network.goOffline();
  await launchOnFarm(farmer);

  for (const name of ['Export', /^Trace a lot/, /^Lot A1/, 'Audit pack']) await tap(name);
  await see('1 purchase with no invoice');
  await tap('Make and share');

  const { name, content } = await sharedFileOf(farmer);
  expect(name).toBe('auditoria-la-vega-2027-lote-a1.zip');
  expect(Object.keys(unzipSync(content))).toContain('00-indice.pdf');
});
