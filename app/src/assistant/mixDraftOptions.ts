import type { DraftOptions } from '../forms/useDraft';
import { upgradeMixDraft } from './firstReleaseDraft';
import type { MixDraft } from './mixDraft';

/** How the draft of a treatment or a recommendation is kept. */
export const mixDraftOptions = {
  position: ['trail'],
  firstChoices: ['date', 'plotIds'],
  upgrade: upgradeMixDraft,
} satisfies Partial<DraftOptions<MixDraft>>;
