import { hectaresIn } from '@notebook/domain/outlines/geometry';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { decode } from 'jpeg-js';

import { demoFarms } from '../demo/demoFarms';
import { districtEnclosures, findDistrictEnclosure } from './district';
import { createDistrictMap } from './districtMap';

const map = createDistrictMap({ now: () => new Date('2027-06-15') });

test('each enclosure’s outline has its stated area, and holds its centre', () => {
  const wrong = districtEnclosures.filter(
    ({ outline, areaHa, centre }) =>
      Math.abs(Number(hectaresIn(outline)) / Number(areaHa) - 1) > 0.005 ||
      !booleanPointInPolygon(centre, outline),
  );

  expect(wrong).toEqual([]);
});

test('a tap on an enclosure’s centre finds that enclosure', async () => {
  const found = await Promise.all(districtEnclosures.map(({ centre }) => map.enclosuresAt(centre)));

  expect(found.flat().map(({ sigpacRef }) => sigpacRef)).toEqual(
    districtEnclosures.map(({ sigpacRef }) => sigpacRef),
  );
});

test('each demo plot with a reference has its outline, and agrees with the district', () => {
  for (const { plots, rows } of demoFarms('2027-06-15')) {
    for (const plot of plots.filter(({ sigpacRef }) => sigpacRef !== '')) {
      expect(findDistrictEnclosure(plot.sigpacRef)).toMatchObject({
        areaHa: plot.sigpacAreaHa,
        landUse: plot.landUse,
        outline: rows.find(({ table, row }) => table === 'outlines' && row.plotId === plot.id).row
          .geometry,
      });
    }
  }
});

test('a tile in the district has boundaries and a picture', async () => {
  const tile = { zoom: 15, x: 16014, y: 12674 };

  expect(await map.boundaries(tile)).not.toEqual([]);
  expect(decode(await map.picture(tile))).toMatchObject({ width: 256, height: 256 });
});
