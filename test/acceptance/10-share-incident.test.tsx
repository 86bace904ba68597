import { anIncident } from '../support/fieldBuilders';
import { openFarm } from '../support/phone/app';
import { tap } from '../support/phone/gestures';

test('sharing an open incident opens the share sheet with its summary', async () => {
  const phone = await openFarm({ incidents: [anIncident()] });
  await tap('Incidents');
  await tap('Aphids on the ears');

  await tap('Share');

  expect(phone.shareSheet.shareText).toHaveBeenCalledWith(
    [
      'La Vega',
      '*Pest · North (Soft wheat)*',
      '10 Jun 2027 · Moderate · Open',
      'Aphids on the ears',
    ].join('\n'),
  );
});
