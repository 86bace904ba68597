import { cropName } from '@notebook/domain/crops/crops';
import type { FindingOnPlot, NitrogenFinding } from '@notebook/domain/plans/checkNitrogen';
import { groupBy } from '@notebook/domain/values/groupBy';

import type { Words } from '../i18n/useWords';
import type { FindingWords } from './findingWords';
import { namePlots } from './plotWords';

export function describeNitrogen(finding: NitrogenFinding, words: Words): FindingWords {
  const { code } = finding;
  const text = `${stateNitrogen(finding, words)} ${describeLeeway(code, words)}`;
  return { code, title: words.t(`records.warnings.${code}`), text };
}

/** One warning of each kind, with a line for each group of plots that have the same to be said of them. */
export function describeNitrogenOnPlots(found: FindingOnPlot[], words: Words): FindingWords[] {
  return [...groupBy(found, ({ finding }) => finding.code)].map(([code, ofCode]) => {
    const byText = groupBy(ofCode, ({ finding }) => stateNitrogen(finding, words));
    const lines = [...byText].map(([text, alike]) => {
      const plots = [...new Set(alike.map(({ plot }) => plot))];
      return `${namePlots(plots, words)}. ${text}`;
    });
    const text = [...lines, describeLeeway(code, words)].join('\n\n');
    return { code, title: words.t(`records.warnings.${code}`), text };
  });
}

function describeLeeway(code: NitrogenFinding['code'], { t }: Words): string {
  return t(code === 'nitrogen-over-plan' ? 'nitrogen.overPlanLaw' : 'nitrogen.closedPeriodLaw');
}

function stateNitrogen(finding: NitrogenFinding, { t, format, language }: Words): string {
  if (finding.code === 'nitrogen-in-closed-period')
    return t('nitrogen.closedPeriod', { period: t(`nitrogen.periods.${finding.group}`) });
  return t('nitrogen.overPlan', {
    crop: cropName(finding.crop, language),
    applied: format.rounded(finding.appliedKgHa, 'kg N/ha'),
    planned: format.rounded(finding.plannedKgHa),
  });
}
