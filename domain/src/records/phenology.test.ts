import { aPlot } from '../../../test/support/builders';
import { aStage } from '../../../test/support/recordBuilders';
import { nameStage } from './phenology';

const olives = [aPlot({ planting: { crop: 'olive' } })];

test('a stage saved with wheat’s label reads as the olive’s once its plot has olives', () => {
  const seen = aStage({ stageCode: '55', stageLabel: 'Ear half out' });

  expect(nameStage(seen, olives, 'es')).toBe('Racimos formados');
});

test('a stage that the crop lacks keeps its author’s label', () => {
  const seen = aStage({ stageCode: '21', stageLabel: 'Tillering begins' });

  expect(nameStage(seen, olives, 'es')).toBe('Inicio del ahijado');
});
