import type { WantedField } from '../routes';
import type { LineDraft } from './lineDraft';

/** `line` is the product's place in the mix. One past the end is a product yet to be chosen. */
export type Step =
  | { name: 'plots' | 'review' }
  | { name: 'product'; line: number }
  | { name: 'pest'; line: number; regNo: string }
  /** `isRefused`: Save sent the user here, so the step's errors show from the start. */
  | { name: 'outside' | 'dose'; line: number; isRefused?: boolean };

export type Progress = {
  /** The steps taken so far. The last is on screen, and going back drops it. */
  trail: Step[];
  lines: LineDraft[];
};

export type Move =
  | { type: 'next' | 'back' | 'open-plots' | 'add-line' | 'remove-line' }
  | { type: 'open-line'; line: number }
  | { type: 'mend'; step: Step }
  /** A product with several uses, so that its pest is still to be chosen. */
  | { type: 'choose-product'; regNo: string }
  | { type: 'choose-line' | 'change-line'; draft: LineDraft };

const plots: Step = { name: 'plots' };
const review: Step = { name: 'review' };

/** The assistant's reducer. A move changes no line but that of the step on screen. */
export function afterMove({ trail, lines }: Progress, move: Move): Progress {
  const step = shownStep({ trail, lines });
  const line = 'line' in step ? step.line : lines.length;
  const forward = (next: Step): Progress => ({ trail: [...trail, next], lines });
  const replacedBy = (...drafts: LineDraft[]) => [
    ...lines.slice(0, line),
    ...drafts,
    ...lines.slice(line + 1),
  ];

  switch (move.type) {
    case 'open-plots':
      return forward(plots);
    case 'add-line':
      return forward({ name: 'product', line: lines.length });
    case 'open-line':
      return forward(stepOfLine(lines[move.line], move.line));
    case 'mend':
      return forward(move.step);
    case 'choose-product':
      return forward({ name: 'pest', line, regNo: move.regNo });
    case 'choose-line':
      return { ...forward(stepOfLine(move.draft, line)), lines: replacedBy(move.draft) };
    case 'change-line':
      return { trail, lines: replacedBy(move.draft) };

    case 'remove-line': {
      // The later lines move up, so the steps that named them cannot be gone back to.
      const opening = trail[0]?.name === 'plots' ? [plots] : [];
      const left = replacedBy();
      return { trail: [...opening, left.length > 0 ? review : stepAfterPlots(left)], lines: left };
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
export function shownStep({ trail, lines }: Progress): Step {
  const step = trail.at(-1) ?? plots;
  const needsLine = step.name === 'dose' || step.name === 'outside';
  return needsLine && step.line >= lines.length ? review : step;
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
  const place = trail.findIndex(({ name }) => name === 'review');
  return [...(place < 0 ? trail : trail.slice(0, place)), review];
}
