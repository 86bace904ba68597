import type { ClientMeaning } from '@notebook/domain/client-lists/clientTables';
import type { PlannedClient } from '@notebook/domain/client-lists/planClient';
import type { ClientSplit } from '@notebook/domain/client-lists/splitClients';
import type { SheetReading } from '@notebook/domain/plot-lists/listReading';

import {
  questionItemsOf,
  type ReadingItem,
  sheetItemsOf,
} from '../../../components/plot-lists/reviewItems';
import type { ClientReview } from './useClientReview';

/** One line of the review of a list of clients. */
export type ClientItem =
  | ReadingItem<ClientMeaning>
  | { key: string; kind: 'layout'; isOpen: boolean }
  | { key: string; kind: 'startMonth' | 'clientsHeading' }
  | { key: string; kind: 'replaces'; plans: PlannedClient[] }
  | { key: string; kind: 'client'; planned: PlannedClient };

const holderMeanings: (ClientMeaning | null)[] = [
  'holderName',
  'holderTaxId',
  'memberNumber',
  'farmName',
  'reaCode',
];

export function clientItemsOf(
  { sheets, split }: ClientReview,
  plans: PlannedClient[],
  unfolded: Record<string, boolean>,
): ClientItem[] {
  const isClear = ({ columns }: SheetReading<ClientMeaning>) =>
    columns.some(({ meaning }) => holderMeanings.includes(meaning));
  const isOpen =
    unfolded.layout ??
    (plans.length === 0 || sheets.some((sheet) => sheet.isRead && !isClear(sheet)));
  const questions = [...split.questions, ...plans.flatMap((planned) => planned.questions)];
  const distinct = [...new Map(questions.map((question) => [question.id, question])).values()];
  const differing = plans.filter(({ ticked, differs }) => ticked && differs);

  const items: ClientItem[] = [
    { kind: 'layout', key: 'layout', isOpen },
    ...(isOpen ? sheetItemsOf(sheets, unfolded, isClear) : []),
    ...questionItemsOf(distinct, openQuestionsOf(split, plans), unfolded),
  ];
  if (plans.some(({ state }) => state === 'new'))
    items.push({ kind: 'startMonth', key: 'startMonth' });
  if (differing.length > 0) items.push({ kind: 'replaces', key: 'replaces', plans: differing });
  if (plans.length > 0) items.push({ kind: 'clientsHeading', key: 'clients' });

  // Among 120, those that need a look must come first.
  const needsLook = ({ state, match, client, differs, unlisted }: PlannedClient) =>
    differs ||
    unlisted.length > 0 ||
    state === 'waiting' ||
    match.kind === 'likely' ||
    client.otherNames.length > 0;
  return [
    ...items,
    ...[...plans.filter(needsLook), ...plans.filter((planned) => !needsLook(planned))].map(
      (planned): ClientItem => ({ kind: 'client', key: planned.client.id, planned }),
    ),
  ];
}

/** The ids of those that a ticked client or plot waits for, and of those about whose some rows are. */
export function openQuestionsOf(
  split: ClientSplit,
  plans: PlannedClient[],
): { ofPlots: string[]; others: string[] } {
  const ticked = plans.filter((planned) => planned.ticked);
  const ofClients = new Set(split.clients.flatMap(({ questionIds }) => questionIds));
  const ofNobody = split.questions.filter(
    ({ id, answer }) => answer === null && !ofClients.has(id),
  );
  return {
    ofPlots: ticked.flatMap(({ plots }) =>
      plots.flatMap(({ row, ticked }) => (ticked ? row.questionIds : [])),
    ),
    others: [...ofNobody.map(({ id }) => id), ...ticked.flatMap(({ questionIds }) => questionIds)],
  };
}
