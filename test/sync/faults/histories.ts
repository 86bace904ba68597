import fc from 'fast-check';

// The random histories, as plain data.

function weighted(weights) {
  const names = Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name));
  return fc.constantFrom(...names);
}

const event = weighted({
  wait: 24,
  treat: 10,
  editTreatment: 22,
  openForm: 3,
  saveForm: 4,
  deleteTreatment: 4,
  addJob: 2,
  editJob: 16,
  changeOnePart: 4,
  deleteJob: 2,
  addPlot: 2,
  deletePlot: 3,
  addToCrew: 2,
  deleteFromCrew: 4,
  rename: 3,
  close: 4,
  reopen: 6,
  sendMessage: 3,
  recommend: 4,
  endRecommendation: 3,
  sign: 4,
  setClock: 2,
  unlink: 2,
  relink: 6,
  addPhone: 2,
  backUp: 2,
  restore: 5,
  loseServer: 1,
});

const choice = weighted({
  wait: 6,
  keepMine: 4,
  keepServers: 3,
  discard: 2,
  discardAll: 1,
  editRefused: 2,
  saveAsMine: 1,
  saveAllAsMine: 1,
});

const fault = fc.oneof(
  { weight: 7, arbitrary: fc.constant(null) },
  fc.record({
    kind: fc.constantFrom('lost request', 'lost reply', 'captive portal', 'proxy refusal'),
    steps: fc.nat(4),
  }),
  fc.record({ kind: fc.constant('kill'), steps: fc.nat(80) }),
  fc.record({
    kind: fc.constant('meanwhile'),
    steps: fc.nat(2),
    event: weighted({
      editTreatment: 3,
      editJob: 2,
      keepMine: 2,
      keepServers: 2,
      discardAll: 1,
      restore: 1,
    }),
  }),
);

/** On one phone: an event, a sync if there is signal, and a choice about whatever is stuck there. */
const step = fc.record({
  phone: fc.nat(29),
  choice,
  event,
  pick: fc.nat(3),
  detail: fc.nat(29),
  photoEdit: fc.record({
    adds: fc.constantFrom(false, false, true),
    removes: fc.constantFrom(false, false, true),
  }),
  hasSignal: fc.boolean(),
  fault,
});

/** `ending` says which phone comes back first, and whether each conflict in turn keeps its own side. */
export const histories = fc.noBias(
  fc.record({
    steps: fc.array(step, { maxLength: 50, size: 'max' }),
    ending: fc.record({
      firstPhone: fc.nat(19),
      keepsMine: fc.array(fc.boolean(), { minLength: 1, maxLength: 4 }),
    }),
  }),
);
