import type { Farm, Scheme } from '../farms/farm';
import type { CampaignBook } from '../notebook/campaignBook';
import { type Breach, distinctGaps, type Finding, type Gap } from './findings';
import { applicatorCard } from './rules/applicatorCard';
import { appliedOutsideLabel } from './rules/appliedOutsideLabel';
import { buyers } from './rules/buyers';
import { copperContent } from './rules/copperContent';
import { copperLimit } from './rules/copperLimit';
import { crewDetails } from './rules/crewDetails';
import { farmDetails } from './rules/farmDetails';
import { fertiliserDetails } from './rules/fertiliserDetails';
import { fertiliserPlan } from './rules/fertiliserPlan';
import { globalGapDetails } from './rules/globalGapDetails';
import { intervals } from './rules/intervals';
import { labelLimits } from './rules/labelLimits';
import { mineralNitrogen } from './rules/mineralNitrogen';
import { nitrateZoneManure } from './rules/nitrateZoneManure';
import { nitrogenInClosedPeriod, nitrogenOverPlan } from './rules/nitrogen';
import { organicInputs, organicSubstances } from './rules/organicInputs';
import { organicManure } from './rules/organicManure';
import { organicPlots } from './rules/organicPlots';
import { outsideCatalogue } from './rules/outsideCatalogue';
import { plotDetails } from './rules/plotDetails';
import { residueAnalysis } from './rules/residueAnalysis';
import { soilAnalysis } from './rules/soilAnalysis';
import { sprayerInspection } from './rules/sprayerInspection';
import { technician } from './rules/technician';
import { treatmentDetails } from './rules/treatmentDetails';
import { treatmentReason } from './rules/treatmentReason';
import { waterRecorded } from './rules/waterRecorded';
import { yearlySprayerCheck } from './rules/yearlySprayerCheck';

type Rule<Found> = (book: CampaignBook) => Found[];

/** Rules for breaches go by the table that they report on, so that part of a farm can be judged. */
type Rules = Partial<Record<Breach['table'], Rule<Breach>[]>> & { gaps?: Rule<Gap>[] };

const law: Rules = {
  records: [
    labelLimits,
    intervals,
    appliedOutsideLabel,
    applicatorCard,
    sprayerInspection,
    nitrogenInClosedPeriod,
  ],
  plots: [copperLimit, nitrateZoneManure, nitrogenOverPlan],
  gaps: [
    outsideCatalogue,
    farmDetails,
    plotDetails,
    crewDetails,
    treatmentDetails,
    copperContent,
    fertiliserDetails,
    fertiliserPlan,
  ],
};

/** A plot that is marked as organic answers to these, whatever its farm's schemes. */
const onOrganicPlots: Rules = {
  records: [organicInputs, mineralNitrogen],
  gaps: [organicSubstances],
};

const rulesByScheme: Record<Scheme, Rules> = {
  national: {},
  organic: { farms: [organicManure], gaps: [organicPlots, treatmentReason] },
  integrated: {
    records: [yearlySprayerCheck],
    gaps: [technician, treatmentReason, soilAnalysis, residueAnalysis, waterRecorded, buyers],
  },
  'global-gap': { gaps: [treatmentReason, globalGapDetails, waterRecorded] },
};

/** The rules for gaps that need no more than the row, so that part of a farm can be judged. */
const gapsWithinRow: Record<'plots' | 'records', Rule<Gap>[]> = {
  plots: [plotDetails],
  records: [
    outsideCatalogue,
    treatmentDetails,
    copperContent,
    fertiliserDetails,
    organicSubstances,
    treatmentReason,
    buyers,
    globalGapDetails,
  ],
};

/** What an inspector would find, by the law and by each of the farm's schemes. Breaches come first. */
export function checkNotebook(book: CampaignBook): Finding[] {
  return [
    ...findBreaches(book, 'records'),
    ...findBreaches(book, 'plots'),
    ...findBreaches(book, 'farms'),
    ...distinctGaps(rulesOf(book.farm, ({ gaps }) => gaps).flatMap((rule) => rule(book))),
  ];
}

export function findBreaches(book: CampaignBook, table: Breach['table']): Breach[] {
  return rulesOf(book.farm, (rules) => rules[table]).flatMap((rule) => rule(book));
}

/** The rows that lack a detail of their own. A missing signature is the advisor's to give. */
export function findIncompleteIds(book: CampaignBook, table: 'plots' | 'records'): Set<string> {
  const gaps = rulesOf(book.farm, (rules) => rules.gaps)
    .filter((rule) => gapsWithinRow[table].includes(rule))
    .flatMap((rule) => rule(book));
  return new Set(gaps.filter(({ detail }) => detail !== 'signature').map(({ rowId }) => rowId));
}

export function hasRulesOn(farm: Farm, table: Breach['table']): boolean {
  return rulesOf(farm, (rules) => rules[table]).length > 0;
}

/** A rule that two of the farm's schemes share is listed once. */
function rulesOf<Found>(
  farm: Farm,
  pick: (rules: Rules) => Rule<Found>[] | undefined,
): Rule<Found>[] {
  const inForce = [law, onOrganicPlots, ...farm.schemes.map((scheme) => rulesByScheme[scheme])];
  return [...new Set(inForce.flatMap((rules) => pick(rules) ?? []))];
}

export function isBreach(finding: Finding): finding is Breach {
  return finding.kind !== 'gap';
}
