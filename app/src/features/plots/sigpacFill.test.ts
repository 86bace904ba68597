import { blankFacts } from './plotFacts';
import { fillableWhenNew, fillableWhenSaved, fillFrom, withdrawFill } from './sigpacFill';

const enclosure = { sigpacRef: '23:60:0:0:12:45:1', outline: { type: 'Polygon', coordinates: [] } };
const land = { landUse: 'OV', sigpacAreaHa: '2.31', nitrateZone: true, protectedZone: 'partly' };
const blank = { ...blankFacts, fromSigpac: null };

function filled(values, offered = land, fillable = fillableWhenNew) {
  return { ...values, ...fillFrom(values, enclosure, offered, fillable) };
}

test('a new plot takes the enclosure’s area, use, zones and outline', () => {
  expect(filled(blank)).toMatchObject({ ...land, areaHa: '2.31', fromSigpac: enclosure });
});

test('what the user typed stays, even half typed', () => {
  const typed = { areaHa: { typed: '1.500' }, landUse: 'TA', protectedZone: 'wholly' };

  expect(filled({ ...blank, ...typed })).toMatchObject({ ...typed, sigpacAreaHa: '2.31' });
});

test('a saved plot’s zones are not filled', () => {
  expect(filled(blank, land, fillableWhenSaved)).toMatchObject({
    landUse: 'OV',
    nitrateZone: false,
    protectedZone: 'no',
  });
});

test('zones that arrive later are filled, and an area that was blanked meanwhile is not', () => {
  const first = filled(blank, { landUse: 'OV', sigpacAreaHa: '2.31' });

  expect(filled({ ...first, areaHa: null })).toMatchObject({ areaHa: null, nitrateZone: true });
});

test('the outline waits for the zones, so that a plot saved without them is asked about again', () => {
  const first = filled(blank, { landUse: 'OV', nitrateZone: false });

  expect(first.fromSigpac.outline).toBeNull();
  expect(filled(first).fromSigpac.outline).toEqual(enclosure.outline);
});

test('withdrawing the fill leaves only what the user has changed since', () => {
  const changed = { ...filled(blank), areaHa: '2' };

  expect({ ...changed, ...withdrawFill(changed) }).toEqual({ ...blank, areaHa: '2' });
});
