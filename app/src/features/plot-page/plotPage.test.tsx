import { screen } from '@testing-library/react-native';

import { barleyThenLettuce } from '../../../../test/support/barleyThenLettuce';
import { anIrrigation } from '../../../../test/support/builders';
import { openFarm, signedInPhone } from '../../../../test/support/phone/app';
import { shownText, tap } from '../../../../test/support/phone/gestures';
import { startTestServer } from '../../../../test/support/testServer';

test('a plot’s page compares its cycles, opens an earlier one, and leads to records that name their crop', async () => {
  const { plots, records } = barleyThenLettuce();
  const lastYears = anIrrigation({ date: '2026-04-01', m3: '800', areaHa: '2' });
  const server = await startTestServer({ now: '2027-10-01T09:00:00Z' });
  await openFarm({ plots, records: [lastYears, ...records] }, await signedInPhone({ server }));

  await tap('North');

  expect(shownText()).toMatch(
    /Lettuce.*60,000.kg · 30,000.kg\/ha.*Nitrogen \| 230 of 120.kg\/ha.*Barley.*10,000.kg · 5,000.kg\/ha.*Nitrogen \| 92 of 120.kg\/ha/,
  );
  expect(
    screen.getByLabelText(
      'Barley 2026/27: 10,000 kg, 5,000 kg/ha. Lettuce 2027/28: 60,000 kg, 30,000 kg/ha',
    ),
  ).toBeOnTheScreen();
  expect(shownText()).not.toMatch(/Water/);

  await tap(/^1 Sep 2025/);
  expect(shownText()).toMatch(/Water \| 400.m³\/ha/);

  await tap(/^10,000.kg$/);
  expect(shownText()).toMatch(/Crop \| Barley/);
});
