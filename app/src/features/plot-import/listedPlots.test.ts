import { changePlotFrom } from '@notebook/domain/farms/plotChanges';

import { aPlot } from '../../../../test/support/builders';
import { findFreshPlots } from './listedPlots';

test('a plot that is listed under its earlier reference is not added again', () => {
  const listed = { name: 'North', sigpacRef: '37:70:0:0:503:51:1' };
  const plot = changePlotFrom(aPlot(listed), '2027-01-01', { sigpacRef: '37:70:0:0:503:51:2' }, []);

  expect(findFreshPlots([listed], [plot])).toEqual([]);
});
