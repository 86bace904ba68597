import type { ReactNode } from 'react';

import { useWords } from '../i18n/useWords';
import { Notice } from '../ui/Notice';
import type { Step } from './steps';

export function ChosenAgainNotice({ step }: { step: Step }): ReactNode {
  const { t } = useWords();
  const product = 'chosenAgainAs' in step && step.chosenAgainAs;
  if (!product) return null;

  return <Notice title={t('lines.chosenAgain', { product })} text={t('lines.chosenAgainText')} />;
}
