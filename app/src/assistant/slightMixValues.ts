import type { SlightValues } from '../forms/draftState';
import type { MixDraft } from './mixDraft';

export const slightMixValues: SlightValues<keyof MixDraft> = {
  position: ['trail', 'lineIndex', 'regNo'],
  firstChoices: ['date', 'plotIds', 'areaHa', 'spray'],
};
