import { localDataWith } from '../../../test/support/localData';
import { aSheet, importClients, previewClients } from '../../../test/support/clientLists';
import { wordsIn } from '../i18n/useWords';
import { describePlannedRow } from './listWords';

function linesAfterAreaGrew(decision = {}) {
  const listWith = (area) => [
    aSheet('', 'Titular;Parcela;Superficie;Cultivo', `Ana Gil;Soto;${area};olivo`),
  ];
  const local = localDataWith({});
  const [{ id }] = importClients(local, listWith(2)).clients;
  const { plans } = previewClients(local, listWith(9), { decisions: { [id]: decision } });
  return describePlannedRow(plans[0].plots[0], wordsIn.en).map((line) => line.replace(/\s/g, ' '));
}

test('a row whose area differs shows the plot’s own, and the list’s as a difference', () => {
  expect(linesAfterAreaGrew()).toEqual([
    expect.stringMatching(/ · 2 ha$/),
    'The list also says:',
    expect.stringMatching(/2 ha → 9 ha$/),
  ]);
});

test('a row whose values are taken shows the area that it will have', () => {
  expect(linesAfterAreaGrew({ replaces: true })).toEqual([
    expect.stringMatching(/ · 9 ha$/),
    expect.stringMatching(/2 ha → 9 ha$/),
  ]);
});
