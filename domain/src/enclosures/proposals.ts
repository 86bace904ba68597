import { defaultFacts, type PlotFacts } from '../farms/plotStates';
import type { Geometry } from '../outlines/geometry';
import { groupBy } from '../values/groupBy';
import type { Language } from '../values/language';
import { type CropLine, cropLinesOf, type Field } from './cropLines';
import { landOf } from './land';
import { createPlotNamer } from '../farms/plotNames';

export const zoneNames = ['nitrateZone', 'protectedZone'] as const;
export type ZoneName = (typeof zoneNames)[number];

/** Null is a question that has no answer yet. */
type Open<Facts> = { [Name in keyof Facts]: Facts[Name] | null };
type Asked = 'crop' | ZoneName;

export type CropAnswer = Pick<PlotFacts, 'crop' | 'otherCropName'>;

/** What the user has said of one plot. */
export type PlotAnswers = Partial<
  Pick<PlotFacts, Asked | 'otherCropName' | 'areaHa' | 'irrigated' | 'organic' | 'cover'>
> & { name?: string; isLeftOut?: boolean };

/** The zones are those of the fields for which SIGPAC did not say. */
export type Answers = Open<Pick<PlotFacts, ZoneName>> & {
  organic: boolean;
  /** By the key of a `CropQuestion`. */
  crops: Partial<Record<string, CropAnswer>>;
  /** By the key of a `Proposal`. They come before the answers for all. */
  plots: Partial<Record<string, PlotAnswers>>;
};

export type Proposal = {
  key: string;
  name: string;
  isLeftOut: boolean;
  outline: Geometry;
  line: CropLine;
  facts: Omit<PlotFacts, Asked> & Open<Pick<PlotFacts, Asked>>;
  /** The facts that it takes from the answers for all. */
  asks: Asked[];
};

type Setting = { year: number; language: Language; takenNames: string[] };

export function proposePlots(fields: Field[], answers: Answers, setting: Setting): Proposal[] {
  const typedNames = Object.values(answers.plots).flatMap((own) => own?.name ?? []);
  const nameFor = createPlotNamer([...setting.takenNames, ...typedNames], setting.language);

  return fields.flatMap((field) => {
    const { sigpacRef, outline } = field.enclosure;
    const land = landOf(field.enclosure, field.details);
    const { landUse = null, sigpacAreaHa = null } = land;

    return cropLinesOf(field, setting.year).map((line, index): Proposal => {
      const key = `${sigpacRef} ${index}`;
      const { name, isLeftOut = false, ...own } = answers.plots[key] ?? {};
      const known = { ...land, ...(line.crop !== null && { crop: line.crop }), ...own };
      const forAll = 'crop' in known ? undefined : answers.crops[questionKeyOf(line, landUse)];
      // Asked for even where a name is typed, so that renaming one plot renames no other.
      const proposedName = nameFor({ sigpacRef, landUse });

      return {
        key,
        name: name ?? proposedName,
        isLeftOut,
        outline,
        line,
        asks: (['crop', ...zoneNames] as const).filter((fact) => !(fact in known)),
        facts: {
          ...defaultFacts,
          sigpacRef,
          landUse,
          sigpacAreaHa,
          areaHa: line.areaHa,
          irrigated: line.irrigated,
          cover: landUse === 'IV' ? 'greenhouse' : 'open-air',
          organic: answers.organic,
          crop: forAll?.crop ?? null,
          otherCropName: forAll?.otherCropName ?? '',
          nitrateZone: answers.nitrateZone,
          protectedZone: answers.protectedZone,
          ...known,
        },
      };
    });
  });
}

/** Null while a question about the plot is open. */
export function settledFacts({ facts }: Proposal): PlotFacts | null {
  const { crop, nitrateZone, protectedZone } = facts;
  if (crop === null || nitrateZone === null || protectedZone === null) return null;
  return { ...facts, crop, nitrateZone, protectedZone };
}

export function plotsAsking(proposals: Proposal[], fact: Asked): Proposal[] {
  return proposals.filter(({ isLeftOut, asks }) => !isLeftOut && asks.includes(fact));
}

/** This year's crop, for the plots that had one annual crop declared, or none and one land use. */
export type CropQuestion = {
  key: string;
  declaredCrop: string | null;
  years: number[];
  landUse: string | null;
  plots: Proposal[];
  /** Its own likely crops, then those that the farm's other fields had, since they rotate. */
  choices: string[];
};

const mostChoices = 4;

export function cropQuestionsOf(proposals: Proposal[]): CropQuestion[] {
  const asking = plotsAsking(proposals, 'crop');
  const inRotation = asking.flatMap(({ line }) => line.declared?.crop ?? []);
  const groups = groupBy(asking, ({ line, facts }) => questionKeyOf(line, facts.landUse));

  return [...groups].map(([key, plots]) => {
    const declared = plots.flatMap(({ line }) => line.declared ?? []);
    const landUse = plots[0]?.facts.landUse ?? null;
    const likely = plots.flatMap(({ line }) => line.likely);
    const rotates = declared.length > 0 || landUse === 'TA';
    return {
      key,
      declaredCrop: declared[0]?.crop ?? null,
      years: [...new Set(declared.map(({ year }) => year))].sort(),
      landUse,
      plots,
      choices: [...new Set([...likely, ...(rotates ? inRotation : [])])].slice(0, mostChoices),
    };
  });
}

function questionKeyOf({ declared }: CropLine, landUse: string | null): string {
  return declared ? `declared ${declared.crop}` : `land ${landUse}`;
}
