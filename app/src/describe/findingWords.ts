import { cropName } from '@notebook/domain/crops/crops';
import type { TreatmentFinding } from '@notebook/domain/treatments/findings';
import type { KnownStage } from '@notebook/domain/treatments/knownStage';

import type { Words } from '../i18n/useWords';
import { treatmentFindings } from '../i18n/words/treatmentFindings';
import {
  doseRangeText,
  doseUnitText,
  quoteText,
  safetyText,
  stageWindowText,
  volumeRangeText,
} from './limitWords';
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
    per: 'per' in finding ? t(`assistant.countedPer.${finding.per}`) : '',
    stage: 'stage' in finding ? stageText(finding.stage, words) : '',
    ...figuresOf(finding, words),
  };
  const text = t(`treatmentFindings.${code}.text`, values);
  const quote = 'quote' in finding ? quoteText(finding.quote, words) : '';

  return {
    code,
    title: t(`treatmentFindings.${code}.title`),
    text: `${text}\n${quote}`.trim(),
  };
}

function stageText({ code, seen }: KnownStage, { t, format }: Words): string {
  if (seen === null) return t('labelLimits.stageGiven', { code });
  return t('labelLimits.stageSeen', { code, plot: seen.plot, day: format.day(seen.day) });
}

/** For a confirmed warning, of which a record keeps only the code. Null for another rule's code. */
export function findingTitle(code: string, { language }: Words): string | null {
  const known = Object.entries(treatmentFindings[language]).find(([key]) => key === code);
  return known?.[1].title ?? null;
}

function figuresOf(finding: TreatmentFinding, words: Words): Record<string, string | number> {
  const { format, language } = words;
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
    case 'doses-add-up': {
      const { doseValue, range } = finding;
      const unit = range.unit ? doseUnitText(range.unit, words) : undefined;
      return { dose: format.exact(doseValue, unit), range: doseRangeText(range, words) };
    }
    case 'outside-stage-window':
      return { window: stageWindowText(finding.window, words) };
    case 'spray-volume':
      return {
        rate: format.rounded(finding.litresPerHa, 'l/ha'),
        range: volumeRangeText(finding.range, words),
      };
    case 'too-soon-again':
      return { years: finding.everyYears };
    case 'too-many-with-substance':
      return { maxApps: finding.maxApps, substances: finding.substances.join(', ') };
    case 'sulphur-near-oil':
      return { other: finding.other.productName, interval: safetyText(finding.gapDays, words) };
    case 'too-many-applications':
    case 'too-many-in-campaign':
      return { maxApps: finding.maxApps };
    case 'applications-too-close':
      return { interval: safetyText(finding.minIntervalDays, words) };
    case 'over-cap-per-hectare':
    case 'over-season-total':
    case 'over-yearly-copper':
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
