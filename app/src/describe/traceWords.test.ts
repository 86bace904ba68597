import { aPlot } from '../../../test/support/builders';
import { aWork } from '../../../test/support/recordBuilders';
import { wordsIn } from '../i18n/useWords';
import { describeReceived } from './traceWords';

test('a sowing in a trace names its crop, and not the hours that other plots shared', () => {
  const record = aWork({ task: 'sowing', variety: 'Planet', hours: '6' });
  const plot = aPlot({ planting: { crop: 'barley' } });

  expect(describeReceived({ record, plot }, wordsIn.es)).toBe(
    'Siembra o plantación · Cebada · Planet',
  );
});
