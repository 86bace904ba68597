import type { Breach } from '@notebook/domain/checks/findings';
import type { Plot } from '@notebook/domain/farms/plot';

import type { Words } from '../i18n/useWords';
import { describeInterval } from './describeInterval';
import { describeNitrogen } from './describeNitrogen';
import { describeFinding, type FindingWords } from './findingWords';

export function describeBreach(breach: Breach, plots: Plot[], words: Words): FindingWords {
  if (breach.kind === 'label') return describeFinding(breach.finding, words);
  if (breach.kind === 'interval') return describeInterval(breach.finding, plots, words);
  if (breach.kind === 'nitrogen') return describeNitrogen(breach.finding, words);

  const { finding } = breach;
  const { code } = finding;
  const amount = 'kgPerHa' in finding ? words.format.rounded(finding.kgPerHa, 'kg/ha') : '';
  const substances = 'substances' in finding ? finding.substances.join(', ') : '';
  return {
    code,
    title: words.t(`checks.limits.${code}.title`),
    text: words.t(`checks.limits.${code}.text`, { amount, substances }),
  };
}
