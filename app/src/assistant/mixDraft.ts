import type { DoseUnit, Measure } from '@notebook/domain/catalogue/doseUnit';
import type { Occasion } from '@notebook/domain/records/envelope';
import type { Mix } from '@notebook/domain/records/treatment';
import { treatedQuantityOf } from '@notebook/domain/treatments/amounts';
import { type ChosenUse, copiedUseOf } from '@notebook/domain/treatments/copiedUse';
import type { Day } from '@notebook/domain/values/day';

import type { NumberEntry } from '../ui/fields/numberEntry';

export type Step = 'plots' | 'product' | 'outside' | 'pest' | 'dose' | 'review';

/** A product of the mix, as far as it has been filled in. */
export type LineDraft = ChosenUse & {
  doseValue: NumberEntry;
  doseUnit: DoseUnit | null;
  /** Litres or kilos, for a dose whose unit says neither. */
  totalMeasure: Measure | null;
  /** Tonnes or cubic metres, for a dose that goes by those. */
  quantity: NumberEntry;
  /** The user found no safety interval on the label, so it stays unknown. */
  labelGivesNoInterval: boolean;
  /** The user is yet to say why the product is outside the catalogue. */
  lacksReason?: boolean;
};

/** Whichever of the two figures the user gave. The other follows from the area. */
type Spray = { per: 'hectare' | 'job'; litres: NumberEntry };

export type MixDraft = Occasion & {
  /** The steps taken so far. The last is on screen, and going back drops it. */
  trail: Step[];
  areaHa: NumberEntry;
  spray: Spray;
  lines: LineDraft[];
  /** The line that the product, pest and dose steps work on. One past the end is a new line. */
  lineIndex: number;
  /** The product whose pest is being chosen. */
  regNo: string;
  /** Its tank splits the mix into loads. */
  machineId: string | null;
};

export function blankMix(date: Day): MixDraft {
  const spray = { per: 'hectare', litres: null } as const;
  return {
    date,
    plotIds: [],
    trail: ['plots'],
    areaHa: null,
    spray,
    lines: [],
    lineIndex: 0,
    regNo: '',
    machineId: null,
  };
}

export function draftOfMix(mix: Mix & Pick<Occasion, 'plotIds'>, date: Day): MixDraft {
  const { plotIds, areaHa, tankVolumeL } = mix;
  const lines = mix.lines.map((line) => ({
    ...line,
    quantity: treatedQuantityOf(line),
    labelGivesNoInterval: line.safetyDays === null,
  }));
  return {
    ...blankMix(date),
    trail: ['review'],
    plotIds,
    areaHa,
    lines,
    spray: { per: 'job', litres: tankVolumeL },
  };
}

/** The dose is never filled in for the user. */
export function startLine(use: ChosenUse, totalMeasure: Measure | null): LineDraft {
  const doseUnit = copiedUseOf(use)?.unit ?? null;
  return {
    ...use,
    doseValue: null,
    doseUnit,
    totalMeasure,
    quantity: null,
    labelGivesNoInterval: false,
  };
}

/** The mix with the line that is being worked on put in its place. */
export function withLine({ lines, lineIndex }: MixDraft, line: LineDraft): Pick<MixDraft, 'lines'> {
  return { lines: [...lines.slice(0, lineIndex), line, ...lines.slice(lineIndex + 1)] };
}
