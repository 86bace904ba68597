import { partsOfFertigation } from '@notebook/domain/records/fertigation';

import { noPhotoEdits } from '../../app/src/database/queries/photos';
import { saveJob } from '../../app/src/database/saveJob';
import { deleteRow, updateRow } from '../../app/src/database/saveRow';
import { aFertigation, aRecipe } from '../support/fertigation';
import { startSharedFarm } from './faultyPhone';

test('a recipe reaches the other phone, and changing or removing it there changes no record', async () => {
  const { farmer, advisor } = await startSharedFarm();
  const parts = partsOfFertigation(
    aFertigation({ endDate: '2027-06-15', recipeName: 'Fruit set' }),
  );
  farmer.save('recipes', aRecipe());
  saveJob(farmer.local, { farmId: 'farm', parts, photos: noPhotoEdits });
  await farmer.sync();
  await advisor.sync();
  const records = farmer.rows('records');

  updateRow(advisor.local, 'recipes', advisor.rows('recipes')[0], { water: '55' });
  await advisor.sync();
  await farmer.sync();
  expect(farmer.rows('recipes')).toMatchObject([{ water: '55' }]);

  deleteRow(advisor.local, 'recipes', advisor.rows('recipes')[0]);
  await advisor.sync();
  await farmer.sync();
  expect(farmer.rows('recipes')).toEqual([]);
  expect(advisor.rows('records')).toEqual(records);
});
