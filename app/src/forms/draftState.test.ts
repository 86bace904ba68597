import { restoreDraft, workIn } from './draftState';

const baseValues = { m3: '400', areaHa: '2', step: 'review' };

function restore({ typed, savedSince, ...stored }) {
  return restoreDraft(
    { values: { ...baseValues, ...typed }, baseValues, baseRevision: 'first', ...stored },
    { values: { ...baseValues, ...savedSince }, revision: 'second' },
    { position: ['step'] },
  );
}

describe('a draft whose row has changed', () => {
  test('keeps both changes, and becomes an edit of the new revision', () => {
    expect(restore({ typed: { m3: '500' }, savedSince: { areaHa: '3' } })).toMatchObject({
      values: { m3: '500', areaHa: '3' },
      baseRevision: 'second',
    });
  });

  test('stays an edit of the old revision where both changed one value', () => {
    expect(restore({ typed: { m3: '500' }, savedSince: { m3: '600', areaHa: '3' } })).toMatchObject(
      {
        values: { m3: '500', areaHa: '3' },
        baseRevision: 'first',
      },
    );
  });

  test('still does when it is left and restored again', () => {
    const savedSince = { m3: '600' };
    const once = restore({ typed: { m3: '500' }, savedSince });

    expect(restore({ ...once, savedSince }).baseRevision).toBe('first');
  });

  test('opens on the form’s first step', () => {
    const { values } = restore({ typed: { m3: '500', step: 'dose' }, savedSince: { areaHa: '3' } });

    expect(values.step).toBe('review');
  });

  test('does not turn a building’s code into that of produce', () => {
    const before = { target: 'building', targetCode: null, amountTreated: '900' };
    const values = { ...before, targetCode: 2 };
    const produce = { target: 'produce', targetCode: null, amountTreated: '40' };

    const restored = restoreDraft(
      { values, baseValues: before, baseRevision: 'first' },
      { values: produce, revision: 'second' },
      { together: [['target', 'targetCode', 'amountTreated']] },
    );

    expect(restored).toMatchObject({ values, baseRevision: 'first' });
  });

  test('does not clash with the same change', () => {
    const same = { m3: '500' };

    expect(restore({ typed: same, savedSince: same }).baseRevision).toBe('second');
  });

  test('stays an edit of the old revision if it cannot tell what was typed', () => {
    const restored = restore({
      typed: { m3: '500' },
      savedSince: { areaHa: '3' },
      baseValues: null,
    });

    expect(restored).toMatchObject({ values: { m3: '500' }, baseRevision: 'first' });
  });
});

test('a new entry’s draft keeps the day on which it was begun', () => {
  const begun = { date: '2027-06-02', m3: null };
  const stored = { values: { ...begun, m3: '500' }, baseValues: begun, baseRevision: null };

  const { values } = restoreDraft(stored, {
    values: { ...begun, date: '2027-06-14' },
    revision: null,
  });

  expect(values).toEqual({ date: '2027-06-02', m3: '500' });
});

test.each([
  ['nothing changed', {}, 'none'],
  ['only a step taken', { step: 2 }, 'none'],
  ['only plots chosen', { step: 2, plotIds: ['north'] }, 'first-choices'],
  ['a figure typed', { m3: '4' }, 'typed'],
  ['the camera open', { photos: { isPicking: true } }, 'typed'],
])('the work in a draft with %s', (_, changes, work) => {
  const blank = { step: 1, plotIds: [], m3: null, photos: { isPicking: false } };
  const draft = { values: { ...blank, plotIds: [], ...changes }, baseValues: blank };

  expect(workIn(draft, { position: ['step'], firstChoices: ['plotIds'] })).toBe(work);
});
