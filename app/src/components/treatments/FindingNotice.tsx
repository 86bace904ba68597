import type { TreatmentFinding } from '@notebook/domain/treatments/findings';
import type { ReactNode } from 'react';

import { describeFinding } from '../../describe/findingWords';
import { useWords } from '../../i18n/useWords';
import { Notice } from '../../ui/Notice';
import type { Tone } from '../../ui/theme';

export function FindingNotice({
  finding,
  tone,
}: {
  finding: TreatmentFinding;
  tone: Tone;
}): ReactNode {
  const { title, text } = describeFinding(finding, useWords());
  return <Notice tone={tone} title={title} text={text} />;
}
