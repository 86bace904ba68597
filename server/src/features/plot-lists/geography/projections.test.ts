import { projectorFor } from './projections';

const degrees =
  'GEOGCS["GCS_European_1950",DATUM["D_European_1950",SPHEROID["International_1924",6378388,297]],PRIMEM["Greenwich",0],UNIT["Degree",0.0174532925199433]]';
const utmCalled = (name) =>
  `PROJCS["${name}",${degrees},PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",500000],PARAMETER["False_Northing",0],PARAMETER["Central_Meridian",-3],PARAMETER["Scale_Factor",0.9996],PARAMETER["Latitude_Of_Origin",0],UNIT["Meter",1]]`;

test('a .prj of ED50 in degrees is shifted as its EPSG code is', () => {
  const position = [-3.7, 40.4];

  expect(projectorFor(degrees)(position)).toEqual(projectorFor('EPSG:4230')(position));
});

test.each(['ED_1950_UTM_Zone_30N', 'ED50 / UTM zone 30N', 'European_Datum_1950_UTM_Zone_30N'])(
  'a .prj called %s is shifted as its EPSG code is',
  (name) => {
    const position = [440_000, 4_470_000];

    expect(projectorFor(utmCalled(name))(position)).toEqual(projectorFor('EPSG:23030')(position));
  },
);
