import type { AuthorisedUse } from '@notebook/domain/catalogue/release';
import { usesOf } from '@notebook/domain/records/lineTargets';
import { isSameProduct, productKeyOf } from '@notebook/domain/records/sameProduct';

import type { WantedField } from '../routes';
import { joinLines, type LineDraft, pestsMissingFrom } from './lineDraft';

/** A product with several uses, so that its pests are still to be chosen. */
export type PestQuestion = {
  regNo: string;
  productName?: string;
  /** Those ticked in the search. */
  pests?: string[];
  /** The line already has its pests, and keeps its dose. */
  isChange?: boolean;
  /** The change is for this crop of a pass alone. */
  crop?: string;
};

/** `line` is the product's place in the mix. One past the end is a product yet to be chosen. */
export type Step =
  | { name: 'plots' | 'review' }
  | { name: 'product'; line: number }
  | { name: 'feed'; feed: number; isRefused?: boolean }
  | ({ name: 'pest'; line: number } & PestQuestion)
  | {
      name: 'outside' | 'dose';
      line: number;
      /** Save sent the user here, so the step's errors show from the start. */
      isRefused?: boolean;
      /** The name by which the user chose a product that the mix already had. */
      chosenAgainAs?: string;
      /** The pests that it was then chosen for, and that its line could not take. */
      pestsLeftOut?: string[];
    };

export type Progress = {
  /** The steps taken so far. The last is on screen, and going back drops it. */
  trail: Step[];
  lines: LineDraft[];
};

export type Move =
  | { type: 'next' | 'back' | 'open-plots' | 'add-line' | 'remove-line' }
  | { type: 'open-line' | 'replace-line'; line: number }
  | { type: 'mend'; step: Step }
  | { type: 'open-feed'; feed: number }
  | ({ type: 'choose-product'; line?: number } & PestQuestion)
  /** A product outside the catalogue has been named. `uses` are the catalogue's for its pests. */
  | { type: 'name-line'; draft: LineDraft; uses: AuthorisedUse[] }
  /** The same product, with other pests or as already sprayed. */
  | { type: 'restate-line'; line: number; draft: LineDraft }
  | { type: 'choose-line' | 'change-line'; draft: LineDraft };

const plots: Step = { name: 'plots' };
const review: Step = { name: 'review' };

/** The assistant's reducer. A move changes no line but the one that it leaves or opens. */
export function afterMove({ trail, lines }: Progress, move: Move): Progress {
  const step = shownStep({ trail, lines });
  const shownLine = 'line' in step ? step.line : lines.length;
  const line = ('line' in move ? move.line : undefined) ?? shownLine;
  const forward = (next: Step): Progress => ({ trail: [...trail, next], lines });
  const replacedBy = (...drafts: LineDraft[]) => [
    ...lines.slice(0, line),
    ...drafts,
    ...lines.slice(line + 1),
  ];
  const opened = (draft: LineDraft): Progress => ({
    trail: [...beforeOwnSteps(trail), stepOfLine(draft, line)],
    lines: replacedBy(draft),
  });
  // Once a line is removed the later ones move up, so the steps that named them cannot be gone back to.
  const opening = trail[0]?.name === 'plots' ? [plots] : [];

  /** A product has one line. Null where the mix has no other of it. */
  function joined(draft: LineDraft, uses: AuthorisedUse[]): Progress | null {
    const others = replacedBy();
    const held = others.find((other) => productKeyOf(draft) !== '' && isSameProduct(other, draft));
    if (held === undefined) return null;

    const isLast = line >= others.length;
    const whole = joinLines(held, draft, uses);
    const pestsLeftOut = pestsMissingFrom(whole, draft);
    const shown = {
      ...stepOfLine(held, others.indexOf(held)),
      chosenAgainAs: draft.productName,
      ...(pestsLeftOut.length > 0 && { pestsLeftOut }),
    };
    return {
      trail: [...upToReview(isLast && trail.some(isReview) ? trail : opening), shown],
      lines: others.map((other) => (other === held ? whole : other)),
    };
  }

  switch (move.type) {
    case 'open-plots':
      return forward(plots);
    case 'add-line':
      return forward({ name: 'product', line: lines.length });
    case 'open-line':
      return forward(stepOfLine(lines[move.line], move.line));
    case 'open-feed':
      return { trail: [...upToReview(trail), { name: 'feed', feed: move.feed }], lines };
    case 'mend':
      return forward(move.step);
    case 'choose-product': {
      const { type, ...question } = move;
      return forward({ name: 'pest', ...question, line });
    }
    case 'choose-line':
      return joined(move.draft, usesOf(move.draft)) ?? opened(move.draft);
    case 'name-line':
      return (
        joined(move.draft, move.uses) ?? {
          ...forward({ name: 'dose', line }),
          lines: replacedBy(move.draft),
        }
      );
    case 'restate-line':
      return opened(move.draft);
    case 'change-line':
      return { trail, lines: replacedBy(move.draft) };

    case 'remove-line': {
      const left = replacedBy();
      return { trail: [...opening, left.length > 0 ? review : stepAfterPlots(left)], lines: left };
    }

    case 'replace-line': {
      const left = replacedBy();
      const search: Step = { name: 'product', line: left.length };
      return { trail: [...opening, ...(left.length > 0 ? [review] : []), search], lines: left };
    }

    case 'next':
      if (step.name === 'outside') return forward({ name: 'dose', line });
      if (step.name === 'dose') return { trail: upToReview(trail), lines };
      // The plots lead back to the step that opened them, if any did.
      return trail.length > 1
        ? { trail: trail.slice(0, -1), lines }
        : forward(stepAfterPlots(lines));

    case 'back': {
      // Backing out of the search gives up a further product, or a first one that has no dose yet.
      const isGivenUp =
        step.name === 'product' &&
        (trail.at(-2)?.name === 'review' || lines[line]?.doseValue === null);
      return { trail: trail.slice(0, -1), lines: isGivenUp ? replacedBy() : lines };
    }
  }
}

/** A restored draft may name a line that another phone has since removed. The review shows instead. */
export function shownStep({ trail, lines, feeds }: Progress & { feeds?: unknown[] }): Step {
  const step = trail.at(-1) ?? plots;
  if (step.name === 'feed' && feeds && step.feed >= feeds.length) return review;
  if (!isOwnStep(step)) return step;

  const draft = lines[step.line];
  if (draft === undefined) return review;
  // A product that was typed may since have been chosen from the catalogue.
  return draft.origin.kind === 'catalogue' ? { ...step, name: 'dose' } : step;
}

export function stepAfterPlots([first]: LineDraft[]): Step {
  return first === undefined || first.doseValue === null ? stepOfLine(first, 0) : review;
}

/** What is copied from the label of a product outside the catalogue, a step before its dose. */
const labelFields = ['regNo', 'substance', 'pest', 'authorisationCode', 'keepsPapers'];

/** The review, and over it the step of the first product that has a wanted field. */
export function trailTo(wanted: WantedField[], lines: LineDraft[]): Step[] {
  const line = lines.findIndex((_, place) => wanted.some((field) => field.line === place));
  if (line < 0) return [review];

  const isOfLabel = wanted.some((field) => field.line === line && labelFields.includes(field.name));
  return [review, isOfLabel ? stepOfLine(lines[line], line) : { name: 'dose', line }];
}

function stepOfLine(draft: LineDraft | undefined, line: number): Step {
  if (draft === undefined) return { name: 'product', line };
  return { name: draft.origin.kind === 'outside' ? 'outside' : 'dose', line };
}

/** Coming back to the review closes a detour, so that going back does not walk it again. */
function upToReview(trail: Step[]): Step[] {
  const place = trail.findIndex(isReview);
  return [...(place < 0 ? trail : trail.slice(0, place)), review];
}

/** A line that is chosen anew from one of its own steps does not lead back to that step. */
function beforeOwnSteps(trail: Step[]): Step[] {
  const reviewPlace = trail.findIndex(isReview);
  const place = trail.findIndex((step, index) => index > reviewPlace && isOwnStep(step));
  return place < 0 ? trail : trail.slice(0, place);
}

function isOwnStep(step: Step): step is Extract<Step, { name: 'outside' | 'dose' }> {
  return step.name === 'dose' || step.name === 'outside';
}

function isReview({ name }: Step): boolean {
  return name === 'review';
}
