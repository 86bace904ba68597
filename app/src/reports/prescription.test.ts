import { aFarm, aPlot } from '../../../test/support/builders';
import { aRecommendation } from '../../../test/support/fieldBuilders';
import { wordsIn } from '../i18n/useWords';
import { writePrescriptionPage, writePrescriptionText } from './prescription';

const signer = { ...aRecommendation().signer, ropoNumber: '010000001AS', byOwner: false };
const aPrescription = (fields = {}) => ({
  advice: aRecommendation({ signer, ...fields }),
  farm: aFarm(),
  plots: [aPlot()],
});

test.each([
  'La Vega',
  'When: 15 Jun 2027 – 20 Jun 2027',
  'North',
  'Sample 25 EC',
  'Dose: 1.5 l/ha',
  'Total amount: 3.75 l',
  'Safety interval: ',
  'ROPO: 010000001AS',
])('the text says "%s"', (part) => {
  const text = writePrescriptionText(aPrescription(), wordsIn.en);

  expect(text.replaceAll('\u00a0', ' ')).toContain(part);
});

test('the page keeps what was typed as text', () => {
  const page = writePrescriptionPage(aPrescription({ reason: '<b>pH < 7</b>' }));

  expect(page).toContain('&lt;b&gt;pH &lt; 7&lt;/b&gt;');
});
