import { bodyOf } from '@notebook/domain/values/saved';
import { screen } from '@testing-library/react-native';

import { launch, rowsOn } from '../../../../test/support/phone/app';
import { fill, see, shownText, tap } from '../../../../test/support/phone/gestures';
import { launchOnFarm, linkedPhones, syncUnseen } from '../../../../test/support/phone/journeys';
import { aMeasure } from '../../../../test/support/recordBuilders';
import { openLocalData } from '../../database/localData';
import { noPhotoEdits } from '../../database/queries/photos';
import { saveJob } from '../../database/saveJob';

function release(phone, ...organisms) {
  const [seen] = rowsOn(phone, 'records');
  saveJob(openLocalData(phone, phone.user.id), {
    farmId: 'farm',
    id: seen?.id,
    baseRevision: seen?.revision,
    parts: organisms.map((organism) => bodyOf(aMeasure({ measure: 'natural-enemies', organism }))),
    photos: noPhotoEdits,
  });
}

async function editedByAdvisor() {
  const { farmer, advisor } = await linkedPhones();
  release(farmer, 'Orius', 'Adalia');
  for (const phone of [farmer, advisor]) await syncUnseen(phone);
  release(advisor, 'Adalia', 'Aphidius', 'Orius');
  await syncUnseen(advisor);
  return farmer;
}

test('a conflict over a job is one question, which shows the parts that differ', async () => {
  const farmer = await editedByAdvisor();
  release(farmer, 'Orius', 'Adalia', 'Encarsia');
  launch(farmer);

  await tap('Review');
  await tap('Choose a version');

  const [mine, theirs] = screen.getAllByRole('radio');
  expect(mine).toHaveTextContent(/Encarsia · /);
  expect(theirs).toHaveTextContent(/Aphidius · /);
  expect(mine).not.toHaveTextContent(/Orius/);
});

test('a job that is found by a search has one row and one history', async () => {
  await launchOnFarm(await editedByAdvisor());

  await tap('Search records');
  await fill('Product, plot, pest…', 'aphid');
  await tap(/^Orius \+ Adalia \+ Aphidius/);
  await tap('History of changes');

  expect(screen.getAllByText(/^(Changed|Created) by/)).toHaveLength(2);
  expect(shownText()).toMatch(/Changed by Advisor.*→ Aphidius.*Created by Farmer/);
});

test('one Delete removes every part of a job', async () => {
  const farmer = await editedByAdvisor();
  await launchOnFarm(farmer);

  await tap(/^Orius \+ Adalia \+ Aphidius/);
  await tap('Delete');
  await see('Delete this record?');
  await tap('Delete');

  expect(rowsOn(farmer, 'records')).toEqual([]);
});
