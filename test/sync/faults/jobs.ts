import { bodyOf } from '@notebook/domain/values/saved';

import { noPhotoEdits } from '../../../app/src/database/queries/photos';
import { deleteJob, saveJob } from '../../../app/src/database/saveJob';
import { updateRow } from '../../../app/src/database/saveRow';
import { aFertiliser } from '../../support/builders';
import { unlessClosed } from '../../support/localData';
import { contentsOf, jobNameOf } from './ledger';
import { oneOf } from './world';

// Jobs of one to four fertilisers. Each part names its job, and the save that last wrote it.

const mixes = [
  ['urea', 'potash'],
  ['urea', 'potash', 'iron'],
  ['potash', 'zinc'],
  ['lime', 'urea', 'iron', 'zinc'],
  ['iron'],
  ['lime', 'potash'],
];

export const partsOn = (phone, name) =>
  phone.rows('records').filter((part) => jobNameOf(part) === name);

function chooseJob({ phone, pick }) {
  const names = new Set(phone.rows('records').flatMap((part) => jobNameOf(part) ?? []));
  return oneOf([...names].sort(), pick);
}

/** The ledger takes a job as one row, whose version is what the phone shows after the save. */
function save({ ledger }, phone, name, write) {
  if (name === undefined) return;
  const seen = partsOn(phone, name);
  const notes = `version ${ledger.saves.length + 1}`;

  unlessClosed(() => {
    const deleted = write(seen, notes) === 'deleted';
    ledger.noteJobSave({ name, notes, deleted, seen, contents: contentsOf(partsOn(phone, name)) });
  });
}

/** Lime lies in the year before, so that a closing can hold one part of a job. */
function saveMix(world, { phone, detail }, name) {
  save(world, phone, name, ([seen], notes) => {
    const parts = oneOf(mixes, detail).map((product) => {
      const date = product === 'lime' ? '2026-12-28' : '2027-01-01';
      return bodyOf(aFertiliser({ product, date, notes, supplier: name }));
    });
    const edit = { farmId: 'farm', id: seen?.id, baseRevision: seen?.revision };
    saveJob(phone.local, { ...edit, parts, photos: noPhotoEdits });
  });
}

export const jobSaves = {
  addJob: (world, step) => saveMix(world, step, `job ${world.ledger.saves.length + 1}`),

  editJob: (world, step) => saveMix(world, step, chooseJob(step)),

  changeOnePart: (world, step) =>
    save(world, step.phone, chooseJob(step), (parts, notes) =>
      updateRow(step.phone.local, 'records', oneOf(parts, step.detail), { notes }),
    ),

  deleteJob: (world, step) =>
    save(world, step.phone, chooseJob(step), ([seen]) => {
      deleteJob(step.phone.local, seen);
      return 'deleted';
    }),
};

export const editRefusedJob = (world, step, seen) => saveMix(world, step, jobNameOf(seen));
