import { cropName } from '../crops/crops';
import { spanishDate } from '../values/day';
import { toDecimal } from '../values/decimal';
import { writeDecimal, type Language } from '../values/language';
import type { ChangedUse, Limits } from './changedUses';
import { type ExpiryChange, isExtension, type ProductChange } from './changes';
import type { SafetyDays } from './release';

// The app and the server's history page tell a change in the same words.

const en = {
  kinds: {
    added: 'New product',
    withdrawn: 'Withdrawn',
    restored: 'Authorised again',
    changed: 'Uses changed',
    extended: 'Extended',
    expiry: 'Expiry changed',
  },
  settings: { 'open-air': 'open air', greenhouse: 'greenhouse' },
  limits: {
    dose: 'Dose',
    maxPerHa: 'Most per hectare',
    safetyDays: 'Safety interval (days)',
    grazingDays: 'Livestock out (days)',
    maxApps: 'Applications',
    minIntervalDays: 'Days between applications',
    exceptCrops: 'Except',
    stage: 'Stage (BBCH)',
    volume: 'Spray volume (l/ha)',
    maxAppsPerCycle: 'Applications a crop cycle',
    maxAppsPerYear: 'Applications a year',
    everyYears: 'Years between uses',
    maxPerSeasonHa: 'Most per hectare in a season',
    maxCopperPerYear: 'Copper a year (kg/ha)',
    sulphurOilGapDays: 'Days between sulphur and oil',
    notInFlower: 'Not in flower',
    beforeCrop: 'Only with no standing crop',
  },
  stated: 'stated',
  newUse: 'New use',
  removedUse: 'Use removed',
  notApplicable: 'not applicable',
  notGiven: 'not given',
};

const es: typeof en = {
  kinds: {
    added: 'Producto nuevo',
    withdrawn: 'Cancelado',
    restored: 'Autorizado de nuevo',
    changed: 'Usos modificados',
    extended: 'Prorrogado',
    expiry: 'Caducidad modificada',
  },
  settings: { 'open-air': 'aire libre', greenhouse: 'invernadero' },
  limits: {
    dose: 'Dosis',
    maxPerHa: 'Máximo por hectárea',
    safetyDays: 'Plazo de seguridad (días)',
    grazingDays: 'Ganado fuera (días)',
    maxApps: 'Aplicaciones',
    minIntervalDays: 'Días entre aplicaciones',
    exceptCrops: 'Excepto',
    stage: 'Estado (BBCH)',
    volume: 'Volumen de caldo (l/ha)',
    maxAppsPerCycle: 'Aplicaciones por ciclo',
    maxAppsPerYear: 'Aplicaciones al año',
    everyYears: 'Años entre usos',
    maxPerSeasonHa: 'Máximo por hectárea y campaña',
    maxCopperPerYear: 'Cobre al año (kg/ha)',
    sulphurOilGapDays: 'Días entre azufre y aceite',
    notInFlower: 'No en floración',
    beforeCrop: 'Solo sin cultivo en pie',
  },
  stated: 'consta',
  newUse: 'Uso nuevo',
  removedUse: 'Uso retirado',
  notApplicable: 'no procede',
  notGiven: 'sin dato',
};

const wording = { en, es };

export type ChangeKind = keyof typeof en.kinds;

/** What a change is filed under. Its uses come before its expiry: an extension must not hide a loss. */
export function kindOfChange({ kind, expiry, uses }: ProductChange): ChangeKind {
  return expiry === null || uses.length > 0 ? kind : kindOfExpiry(expiry);
}

function kindOfExpiry(expiry: ExpiryChange): ChangeKind {
  return isExtension(expiry) ? 'extended' : 'expiry';
}

export function nameOfKind(kind: ChangeKind, language: Language): string {
  return wording[language].kinds[kind];
}

type Headline = { kind: ChangeKind; text: string };

/** "Uses changed", "Extended: 31/01/2027 → 31/01/2028", or both. */
export function describeChange(
  { kind, expiry, uses }: ProductChange,
  language: Language,
): Headline[] {
  const ofKind = { kind, text: nameOfKind(kind, language) };
  if (expiry === null) return [ofKind];

  const ofExpiry = describeExpiry(expiry, language);
  return uses.length > 0 ? [ofKind, ofExpiry] : [ofExpiry];
}

function describeExpiry(expiry: ExpiryChange, language: Language): Headline {
  const kind = kindOfExpiry(expiry);
  const days = [expiry.before, expiry.after].map((day) =>
    day ? spanishDate(day) : wording[language].notGiven,
  );
  return { kind, text: `${nameOfKind(kind, language)}: ${days.join(' → ')}` };
}

/** The crop and pest, and a line for each limit that differs, such as "Applications: 3 → 2". */
export function describeChangedUse(
  { crop, pest, setting, before, after }: ChangedUse,
  language: Language,
): { target: string; lines: string[] } {
  const words = wording[language];
  const target = [cropName(crop, language), pest, setting && words.settings[setting]]
    .filter(Boolean)
    .join(' · ');
  if (after === null) return { target, lines: [words.removedUse] };

  const now = limitTexts(after, language);
  if (before === null) {
    const given = [...now].filter(([, text]) => text !== words.notGiven);
    return { target, lines: [words.newUse, ...given.map(([name, text]) => `${name}: ${text}`)] };
  }

  const differing = [...limitTexts(before, language)].filter(
    ([name, text]) => text !== now.get(name),
  );
  return { target, lines: differing.map(([name, text]) => `${name}: ${text} → ${now.get(name)}`) };
}

const singleLimits = [
  'safetyDays',
  'maxApps',
  'maxAppsPerCycle',
  'maxAppsPerYear',
  'everyYears',
  'minIntervalDays',
  'maxPerHa',
  'maxPerSeasonHa',
  'maxCopperPerYear',
  'grazingDays',
  'sulphurOilGapDays',
  'notInFlower',
  'beforeCrop',
] as const;

function limitTexts(limits: Limits, language: Language): Map<string, string> {
  const words = wording[language];
  // A change that a phone noted before its app was updated lacks the later limits.
  const write = (value: SafetyDays | boolean = null) => {
    if (value === null || value === false) return words.notGiven;
    if (value === true) return words.stated;
    return value === 'not-applicable'
      ? words.notApplicable
      : writeDecimal(toDecimal(value), language);
  };
  const writeEnds = (least: number | null = null, most: number | null = null) => {
    if (least === most) return write(least);
    if (least === null) return `≤ ${write(most)}`;
    return most === null ? `≥ ${write(least)}` : `${write(least)}–${write(most)}`;
  };
  const range = [...new Set([limits.doseMin, limits.doseMax])]
    .filter((end) => end !== null)
    .map((end) => write(end))
    .join('–');

  return new Map([
    [words.limits.dose, range ? `${range} ${limits.unit ?? ''}`.trim() : words.notGiven],
    [words.limits.stage, writeEnds(limits.stageMin, limits.stageMax)],
    [words.limits.volume, writeEnds(limits.volumeMinLHa, limits.volumeMaxLHa)],
    ...singleLimits.map((name) => [words.limits[name], write(limits[name])] as const),
    [
      words.limits.exceptCrops,
      limits.exceptCrops.map((crop) => cropName(crop, language)).join(', ') || words.notGiven,
    ],
  ]);
}
