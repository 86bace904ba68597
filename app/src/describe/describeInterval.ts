import type { Plot } from '@notebook/domain/farms/plot';
import type { IntervalFinding } from '@notebook/domain/records/checkIntervals';
import { plotsOf } from '@notebook/domain/records/envelope';

import type { Words } from '../i18n/useWords';
import { nameProducts } from './adviceWords';
import type { FindingWords } from './findingWords';
import { namePlots } from './plotWords';

/** Names the treatments, and the day from which it is safe. */
export function describeInterval(
  finding: IntervalFinding,
  plots: Plot[],
  words: Words,
): FindingWords {
  const { t, format } = words;
  const { code } = finding;
  const causes = code === 'harvest-too-early' ? [finding, ...finding.shorterWaits] : [finding];
  const applied = causes.map((cause) =>
    t('records.applied', {
      product: nameProducts({ lines: 'line' in cause ? [cause.line] : cause.treatment.lines }),
      day: format.day(cause.treatment.date),
      plots: namePlots(plotsOf(cause.treatment, plots), words),
    }),
  );

  return {
    code,
    title: t(`records.warnings.${code}`),
    text: [...applied, adviceOn(finding, words)].join(' ').trim(),
  };
}

function adviceOn(finding: IntervalFinding, { t, format }: Words): string {
  switch (finding.code) {
    case 'harvest-too-early':
      return t('records.safeToHarvest', { day: format.day(finding.safeFrom) });
    case 'grazing-too-early':
      return t('records.safeToGraze', { day: format.day(finding.safeFrom) });
    case 'safety-interval-unknown':
      return finding.labelWords
        ? t('records.labelSays', { words: finding.labelWords })
        : t('records.labelSilent');
    case 'treated-while-grazing':
      return '';
  }
}
