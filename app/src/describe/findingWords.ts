import { cropName } from '@notebook/domain/crops/crops';
import type { TreatmentFinding } from '@notebook/domain/treatments/findings';

import type { Words } from '../i18n/useWords';
import { treatmentFindings } from '../i18n/words/treatmentFindings';
import { doseRangeText, safetyText } from './limitWords';
import { namePlots } from './plotWords';

export type FindingWords = { code: string; title: string; text: string };

export function describeFinding(finding: TreatmentFinding, words: Words): FindingWords {
  const { t, format } = words;
  const { code } = finding;
  const values = {
    product: 'product' in finding ? finding.product.productName : '',
    plots: 'plots' in finding ? namePlots(finding.plots, words) : '',
    day: 'day' in finding ? format.day(finding.day) : '',
    safeFrom: 'safeFrom' in finding ? format.day(finding.safeFrom) : '',
    ...figuresOf(finding, words),
  };

  return {
    code,
    title: t(`treatmentFindings.${code}.title`),
    text: t(`treatmentFindings.${code}.text`, values),
  };
}

/** For a confirmed warning, of which a record keeps only the code. Null for another rule's code. */
export function findingTitle(code: string, { language }: Words): string | null {
  const known = Object.entries(treatmentFindings[language]).find(([key]) => key === code);
  return known?.[1].title ?? null;
}

function figuresOf(finding: TreatmentFinding, words: Words): Record<string, string | number> {
  const { t, format, language } = words;
  switch (finding.code) {
    case 'campaign-closed':
      return { year: finding.year };
    case 'different-crops':
      return { crops: finding.crops.map((crop) => cropName(crop, language)).join(', ') };
    case 'area-too-large':
      return { plotsHa: format.exact(finding.plotsHa, 'ha') };
    case 'product-expired':
      return { expiry: format.day(finding.expiry) };
    case 'dose-out-of-range':
      return { range: doseRangeText(finding.range, words) };
    case 'too-many-applications':
      return { maxApps: finding.maxApps, per: t(`assistant.countedPer.${finding.per}`) };
    case 'too-many-in-campaign':
      return { maxApps: finding.maxApps };
    case 'applications-too-close':
      return { interval: safetyText(finding.minIntervalDays, words) };
    case 'over-cap-per-hectare':
      return {
        perHa: format.rounded(finding.perHa, finding.unit),
        cap: format.exact(finding.cap, finding.unit),
      };
    case 'strong-wind':
      return { windSpeed: format.exact(finding.windSpeed, 'm/s') };
    default:
      return {};
  }
}
