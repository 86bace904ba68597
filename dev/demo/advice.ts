import { readMarkerIdOf } from '@notebook/domain/messages/message';
import type { RecommendationBody } from '@notebook/domain/recommendations/recommendation';
import { type Signer, sprayRateToSign } from '@notebook/domain/recommendations/signature';
import { signatureOf } from '@notebook/domain/recommendations/signing';
import { recordsOfType } from '@notebook/domain/records/record';
import { addDays, type Day } from '@notebook/domain/values/day';

import type { FarmBook } from './farmBook';
import { mixOf, type Recipe } from './mixes';
import type { Block } from './seasons/jobs';
import { demoAdvisor } from './users';

type Advice = Pick<RecommendationBody, 'from' | 'until' | 'reason'>;

/** Gives the recommendation's id. */
export function recommend(
  book: FarmBook,
  { plots }: Block,
  recipe: Recipe,
  advice: Advice,
): string {
  const mix = mixOf(recipe, plots, advice.from);
  const body: RecommendationBody = {
    ...mix,
    ...advice,
    plotIds: plots.map((plot) => plot.id),
    signer: advisorOn(book, advice.from),
    signedSprayRate: sprayRateToSign(mix),
    state: 'open',
    declinedBecause: '',
  };
  return book.add('recommendations', body, { author: demoAdvisor, day: advice.from }).id;
}

/** The advisor signs, a day after each, the treatments made before that day. */
export function signTreatments(book: FarmBook, before: Day): void {
  const unsigned = recordsOfType(book.rowsOf('records'), 'treatment').filter(
    (treatment) => treatment.date < before && treatment.recommendationId === null,
  );
  for (const treatment of unsigned) {
    const signer = advisorOn(book, addDays(treatment.date, 1));
    const body = signatureOf(treatment, signer);
    book.add('signatures', body, { author: demoAdvisor, day: signer.signedOn });
  }
}

type Said = { daysAgo: number; by: 'owner' | 'advisor'; text: string; isAlert?: boolean };

/** Each side has read as far as its own last message, so the other's later ones are unread. */
export function addThread(book: FarmBook, thread: Said[]): void {
  const messages = thread.map(({ daysAgo, by, text, isAlert = false }, index) => {
    const day = book.daysAgo(daysAgo);
    const body = { text, isAlert, sentAt: `${day}T${10 + index}:20:00.000Z` };
    return book.add('messages', body, { author: by === 'owner' ? book.owner : demoAdvisor, day });
  });
  for (const author of [book.owner, demoAdvisor]) {
    const upToSerial = messages.findLast(({ authorId }) => authorId === author.id)?.serial ?? 0;
    book.add('read_markers', { upToSerial }, { id: readMarkerIdOf(book.id, author.id), author });
  }
}

function advisorOn({ owner }: FarmBook, signedOn: Day): Signer {
  const { displayName, taxId, ropoNumber } = demoAdvisor;
  return { name: displayName, taxId, ropoNumber, signedOn, byOwner: owner.id === demoAdvisor.id };
}
