import type { Scheme } from '../farms/farm';
import type { CampaignBook } from '../notebook/campaignBook';
import type { Breach, Finding } from './findings';
import { applicatorCard } from './rules/applicatorCard';
import { buyers } from './rules/buyers';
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
import { organicManure } from './rules/organicManure';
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

type Rule = (book: CampaignBook) => Finding[];

const law: Rule[] = [
  labelLimits,
  intervals,
  outsideCatalogue,
  applicatorCard,
  sprayerInspection,
  copperLimit,
  nitrateZoneManure,
  farmDetails,
  plotDetails,
  crewDetails,
  treatmentDetails,
  fertiliserDetails,
  fertiliserPlan,
];

const rulesByScheme: Record<Scheme, Rule[]> = {
  national: [],
  organic: [mineralNitrogen, organicManure, treatmentReason],
  integrated: [
    technician,
    treatmentReason,
    yearlySprayerCheck,
    soilAnalysis,
    residueAnalysis,
    waterRecorded,
    buyers,
  ],
  'global-gap': [treatmentReason, globalGapDetails, waterRecorded],
};

/** What an inspector would find, by the law and by each of the farm's schemes. Breaches come first. */
export function checkNotebook(book: CampaignBook): Finding[] {
  const rules = new Set([...law, ...book.farm.schemes.flatMap((scheme) => rulesByScheme[scheme])]);
  const findings = [...rules].flatMap((rule) => rule(book));
  return [...findings.filter(isBreach), ...findings.filter((finding) => !isBreach(finding))];
}

export function isBreach(finding: Finding): finding is Breach {
  return finding.kind !== 'gap';
}
